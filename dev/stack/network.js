const { randomInt } = require('node:crypto');
const net = require('node:net');
const { setTimeout: delay } = require('node:timers/promises');

const POLL_INTERVAL_MS = 100;
const FIRST_PORT = 20_000;
const PORT_COUNT = 12_000;

let lastPort = FIRST_PORT + randomInt(PORT_COUNT);

/** Picks below the ephemeral range, where an outgoing connection cannot take the port before its server binds it. */
async function findFreePort() {
  let port;
  do {
    lastPort = FIRST_PORT + ((lastPort + 1 - FIRST_PORT) % PORT_COUNT);
    port = lastPort;
  } while (await isPortOpen('127.0.0.1', port));
  return port;
}

function isPortOpen(host, port) {
  return new Promise((resolve) => {
    const socket = net.connect({ host, port, timeout: 3_000 });
    const finish = (isOpen) => {
      socket.destroy();
      resolve(isOpen);
    };
    socket
      .on('connect', () => finish(true))
      .on('error', () => finish(false))
      .on('timeout', () => finish(false));
  });
}

/** Polls `getResult` until it resolves to a truthy value, and returns that value. */
async function waitUntil(description, getResult, timeoutMs = 60_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) return result;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
}

const waitForPort = (host, port) => waitUntil(`${host}:${port} accepts connections`, () => isPortOpen(host, port));

module.exports = { findFreePort, isPortOpen, waitForPort, waitUntil };
