import { createChangeStream, STREAM_IDLE_TIMEOUT_MS } from './changeStream';

/** Opens a stream on connections that the test feeds and ends. */
function openTestStream() {
  const connections = [];
  const onChange = jest.fn();
  const api = {
    async openStream(_path, signal) {
      const connection = {};
      connections.push(connection);
      signal.addEventListener('abort', () => connection.reject?.(new Error('Aborted')));
      return { read: () => new Promise((resolve, reject) => Object.assign(connection, { resolve, reject })) };
    },
  };
  const stream = createChangeStream({ api, onChange, onDisconnect: () => {} });
  stream.openStream();
  return { stream, connections, onChange };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports an event that arrives in two chunks', async () => {
  const { connections, onChange } = openTestStream();

  for (const chunk of ['event: change\ndata: {"syncV', 'ersion":7}\n\n']) {
    await jest.advanceTimersByTimeAsync(0);
    connections[0].resolve({ done: false, value: Buffer.from(chunk) });
  }
  await jest.advanceTimersByTimeAsync(0);

  expect(onChange.mock.calls).toEqual([[{ syncVersion: 7 }, true]]);
});

test('reconnects after the server ends the stream', async () => {
  const { connections } = openTestStream();
  await jest.advanceTimersByTimeAsync(0);

  connections[0].resolve({ done: true });
  await jest.advanceTimersByTimeAsync(1_000);

  expect(connections).toHaveLength(2);
});

test('reconnects when heartbeats stop', async () => {
  const { connections } = openTestStream();

  await jest.advanceTimersByTimeAsync(STREAM_IDLE_TIMEOUT_MS + 1_000);

  expect(connections).toHaveLength(2);
});

test('stays closed after closeStream', async () => {
  const { stream, connections } = openTestStream();
  await jest.advanceTimersByTimeAsync(0);

  stream.closeStream();
  await jest.advanceTimersByTimeAsync(10 * STREAM_IDLE_TIMEOUT_MS);

  expect(connections).toHaveLength(1);
});
