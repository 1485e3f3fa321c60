import { createApiClient } from './client';
import { createTokenStore } from './tokenStore';
import { API_URL, buildErrorResponse, createFakeServer } from '../../test/server.fake';
import { createFakeStorage } from '../../test/storage.fake';

const UNAUTHENTICATED = buildErrorResponse(401, 'unauthenticated');
const NEW_SESSION = { agent: { id: 'agent-1' }, accessToken: 'new', refreshToken: 'refresh-2' };

/** The server accepts only the access token of NEW_SESSION, and the client holds an expired one. */
async function createExpiredClient(refreshResponse) {
  const server = createFakeServer();
  server.handle('GET /sync', ({ headers }) =>
    headers.Authorization === 'Bearer new' ? { body: 'true' } : UNAUTHENTICATED,
  );
  server.handle('POST /auth/refresh', refreshResponse);
  const tokenStore = createTokenStore(createFakeStorage());
  await tokenStore.saveTokens({ ...NEW_SESSION, accessToken: 'expired', refreshToken: 'refresh-1' });
  const onSessionExpired = jest.fn();
  const api = createApiClient({
    baseUrl: API_URL,
    fetch: server.fetch,
    tokenStore,
    onSessionExpired,
    onResponse: () => {},
  });
  return { api, server, tokenStore, onSessionExpired };
}

test('shares one refresh between concurrent requests', async () => {
  const { api, server } = await createExpiredClient({ body: NEW_SESSION });

  const results = await Promise.all([api.request('GET', '/sync'), api.request('GET', '/sync')]);

  expect(results).toEqual([true, true]);
  expect(server.requests.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
});

test.each(['unauthenticated', 'account_deleted'])('reports a refresh that is refused with %s', async (code) => {
  const { api, onSessionExpired } = await createExpiredClient(buildErrorResponse(401, code));

  await expect(api.request('GET', '/sync')).rejects.toMatchObject({ status: 401 });

  expect(onSessionExpired.mock.calls).toEqual([[code]]);
});

test.each([
  ['fails with 503', buildErrorResponse(503, 'unavailable')],
  ['gets a proxy’s 401 page', { status: 401, body: '<html>Sign in to the network</html>' }],
  ['gets no response', () => Promise.reject(new TypeError('Network request failed'))],
])('keeps the session when the refresh %s', async (_, refreshResponse) => {
  const { api, onSessionExpired } = await createExpiredClient(refreshResponse);

  await expect(api.request('GET', '/sync')).rejects.toMatchObject({ isRetryable: true });

  expect(onSessionExpired).not.toHaveBeenCalled();
});

test('does not repeat a request as an agent who logged in meanwhile', async () => {
  const { api, server, tokenStore } = await createExpiredClient({ body: NEW_SESSION });

  const request = api.request('GET', '/sync');
  await tokenStore.saveTokens({ ...NEW_SESSION, agent: { id: 'agent-2' } });

  await expect(request).rejects.toMatchObject({ status: 401 });
  expect(server.requests).toHaveLength(1);
});
