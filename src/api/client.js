import ApiError, { createUnreachableError, UNREACHABLE } from './ApiError';
import { fetchText, parseResponse } from './transport';

const ACCOUNT_DELETED = 'account_deleted';

/**
 * Creates the HTTP client for the operations in `./schema.d.ts`.
 *
 * @param {object} options
 * @param {(code: string) => void} options.onSessionExpired Called when the server refuses the session for good.
 * @param {(outcome: { isReachable: boolean, serverTime?: number }) => void} options.onResponse Called after each request.
 */
export function createApiClient({ baseUrl, fetch, uploadFile, tokenStore, onSessionExpired, onResponse }) {
  let refreshInProgress = null;

  async function readResponse(send) {
    let response;
    try {
      response = await send();
      const body = parseResponse(response);
      onResponse({ isReachable: true, serverTime: Date.parse(response.date) });
      return body;
    } catch (error) {
      const apiError = error instanceof ApiError ? error : createUnreachableError(error.message);
      onResponse({ isReachable: apiError.code !== UNREACHABLE && apiError.status < 500 });
      throw apiError;
    }
  }

  function sendJson(method, path, { body, headers } = {}) {
    return readResponse(() =>
      fetchText(fetch, baseUrl + path, {
        method,
        headers: body === undefined ? headers : { 'Content-Type': 'application/json', ...headers },
        body: JSON.stringify(body),
      }),
    );
  }

  async function refreshTokens(usedTokens) {
    try {
      const session = await sendJson('POST', '/auth/refresh', { body: { refreshToken: usedTokens.refreshToken } });
      if (!session?.accessToken) throw createUnreachableError('The refresh response has no accessToken');
      if (tokenStore.getTokens() !== usedTokens) return;
      await tokenStore.saveTokens(session).catch((error) => {
        // Full storage must not stop the uploads. The stored refresh token stays valid while its successor is unused.
        console.warn('Storing the refreshed tokens failed', error.name);
        if (tokenStore.getTokens() === usedTokens) tokenStore.setAccessToken(session.accessToken);
      });
    } catch (error) {
      if (error.status === 401 && tokenStore.getTokens() === usedTokens) onSessionExpired(error.code);
      throw error;
    } finally {
      refreshInProgress = null;
    }
  }

  /** Calls `send(headers)` with the access token, and once more after a refresh when it fails with 401. */
  async function authenticate(send) {
    const sendWithTokens = (tokens) => {
      if (!tokens) throw new ApiError({ code: 'unauthenticated', message: 'There is no session', status: 401 });
      return send({ Authorization: `Bearer ${tokens.accessToken}` });
    };
    const usedTokens = tokenStore.getTokens();
    // A request that outlives its login must not be repeated as the next agent.
    const isSameAgent = () => usedTokens !== null && tokenStore.getTokens()?.agentId === usedTokens.agentId;
    try {
      return await sendWithTokens(usedTokens);
    } catch (error) {
      if (error.status !== 401 || !isSameAgent()) throw error;
      if (error.code === ACCOUNT_DELETED) {
        onSessionExpired(error.code);
        throw error;
      }
    }
    if (tokenStore.getTokens() === usedTokens) await (refreshInProgress ??= refreshTokens(usedTokens));
    return sendWithTokens(isSameAgent() ? tokenStore.getTokens() : null);
  }

  return {
    baseUrl,

    /** Sends a request without a token. Resolves to the response's JSON, and rejects with an ApiError. */
    requestPublic: sendJson,

    /** Sends an authenticated request. `options` is `{ body?, headers? }`. */
    request: (method, path, options = {}) =>
      authenticate((headers) => sendJson(method, path, { ...options, headers: { ...headers, ...options.headers } })),

    /** Posts the stored photo `photoId` as the multipart field `photo`. `options` is `{ fields?, onProgress? }`. */
    uploadPhoto: (path, photoId, options) =>
      authenticate((headers) => readResponse(() => uploadFile(photoId, baseUrl + path, { ...options, headers }))),

    /** Opens a stream of server-sent events, and resolves to a reader of its bytes. */
    openStream: (path, signal) =>
      authenticate(async (headers) => {
        const response = await fetch(baseUrl + path, { headers, signal });
        if (response.ok && response.headers.get('Content-Type')?.startsWith('text/event-stream')) {
          return response.body.getReader();
        }
        parseResponse({ status: response.status, text: await response.text() });
        throw createUnreachableError(`The response to ${path} is not an event stream`);
      }),
  };
}
