import { buildOpenHouse } from '../../test/records';
import { buildErrorResponse } from '../../test/server.fake';
import { advanceTime, buildVisitorWrite, echoRecord, startScenario } from '../../test/syncScenario';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

/** Starts with two visitors in the outbox, and storage that refuses every write. */
async function startWithFullStorage() {
  const scenario = await startScenario();
  const { device, server, openHouse } = scenario;
  server.isOffline = true;
  await device.write(buildVisitorWrite(openHouse.id, { firstName: 'Theo' }), buildVisitorWrite(openHouse.id));
  await advanceTime();
  device.storage.isFull = device.secureStorage.isFull = true;
  server.isOffline = false;
  return scenario;
}

test('stores an open house that arrived while storage was full once there is room', async () => {
  const { device, server, listing, setFeed } = await startScenario();
  const openHouse = buildOpenHouse(listing);
  setFeed({ openHouses: [openHouse] });
  device.storage.isFull = true;
  await device.engine.syncNow();
  device.storage.isFull = false;

  await device.engine.syncNow();

  server.isOffline = true;
  await device.launchApp();
  expect(await device.listRecords('openHouses')).toContainEqual(openHouse);
});

test('uploads the visitor behind a refused one', async () => {
  const { device, server } = await startWithFullStorage();
  server.handle('PUT /visitors', (request) =>
    request.body.firstName === 'Theo' ? buildErrorResponse(409, 'parent_deleted') : echoRecord(request),
  );

  await device.engine.syncNow();

  expect(device.listMutations()).toMatchObject([{ state: 'failed', body: { firstName: 'Theo' } }]);
});

test('uploads with a refreshed access token that cannot be stored, and keeps the stored refresh token', async () => {
  const { agent, device, server } = await startWithFullStorage();
  server.handle('POST /auth/refresh', { body: { agent, accessToken: 'access-2', refreshToken: 'refresh-2' } });
  server.handle('PUT /visitors', (request) =>
    request.headers.Authorization === 'Bearer access-2'
      ? echoRecord(request)
      : buildErrorResponse(401, 'unauthenticated'),
  );

  await device.engine.syncNow();

  expect(device.listMutations()).toEqual([]);
  expect(device.tokenStore.getTokens().refreshToken).toBe('refresh-1');
});
