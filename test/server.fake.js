export const API_URL = 'https://api.doorbook.example';

export const buildErrorResponse = (status, code, fields) => ({ status, body: { code, message: code, fields } });

/**
 * A scripted `fetch`. A request without a handler stays unanswered, so its mutation stays pending.
 * Set `isOffline` to make every request fail.
 */
export function createFakeServer() {
  const handlers = [];
  const unansweredRequests = [];

  const server = {
    isOffline: false,
    /** Each request so far, as `{ method, path, body, headers }`. */
    requests: [],

    /**
     * Answers requests whose "METHOD /path" starts with `route`. The newest handler wins. `response` is
     * `{ status = 200, body }` or a function of the request that returns one; a string body is sent as it is.
     */
    handle: (route, response) => handlers.unshift({ route, response }),

    async fetch(url, { method = 'GET', body, headers, signal }) {
      if (server.isOffline) throw new TypeError('Network request failed');
      const request = { method, path: url.slice(API_URL.length), body: body && JSON.parse(body), headers };
      server.requests.push(request);

      const handler = handlers.find(({ route }) => `${method} ${request.path}`.startsWith(route));
      if (!handler) {
        return new Promise((_, reject) => {
          unansweredRequests.push(reject);
          signal?.addEventListener('abort', () => reject(new Error('Aborted')));
        });
      }
      const { status = 200, body: responseBody } = await (typeof handler.response === 'function'
        ? handler.response(request)
        : handler.response);
      const text = typeof responseBody === 'string' ? responseBody : JSON.stringify(responseBody);
      return { status, ok: status < 300, headers: new Map(), text: async () => text };
    },

    closeServer() {
      server.isOffline = true;
      unansweredRequests.splice(0).forEach((reject) => reject(new TypeError('Network request failed')));
    },
  };
  return server;
}
