const { randomBytes } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const { createPostgres } = require('./postgres');
const { createProcess, createTemporaryDirectory, runCommand } = require('./processes');
const { createRelay } = require('./relay');
const { findFreePort, isPortOpen } = require('../../dev/stack/network');

function createRedis(directory, port) {
  return createProcess({
    command: 'redis-server',
    // Without persistence, it is empty after every start.
    args: ['--bind', '127.0.0.1', '--port', String(port), '--save', '', '--appendonly', 'no'],
    options: { cwd: directory },
    isReady: () => isPortOpen('127.0.0.1', port),
  });
}

function createInstance(directory, port, environment) {
  const url = `http://127.0.0.1:${port}`;
  const instance = createProcess({
    command: process.env.DOORBOOK_BINARY,
    args: ['serve'],
    options: { cwd: directory, env: { ...environment, LISTEN_ADDRESS: `127.0.0.1:${port}` } },
    isReady: async () => (await fetch(`${url}/readyz`)).ok,
  });
  return { ...instance, url };
}

/** Two instances of the production binary, with a PostgreSQL, a Redis and an SMTP server of their own. */
async function createCluster() {
  const directory = createTemporaryDirectory();
  const [postgresPort, redisPort, smtpPort, ...httpPorts] = await Promise.all(Array.from({ length: 5 }, findFreePort));
  const postgres = createPostgres(directory, postgresPort);
  const redis = createRedis(directory, redisPort);
  const relay = createRelay(smtpPort);
  const environment = {
    DATABASE_URL: postgres.url,
    REDIS_URL: `redis://127.0.0.1:${redisPort}`,
    PUBLIC_URL: `http://127.0.0.1:${httpPorts[0]}`,
    JWT_SECRET: randomBytes(32).toString('hex'),
    MEDIA_DIRECTORY: path.join(directory, 'media'),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(smtpPort),
    SMTP_TLS: 'none',
    SMTP_TIMEOUT: '5s',
    MAIL_FROM: 'mail@doorbook.example',
    MAIL_POSTAL_ADDRESS: '100 Congress Avenue, Austin, TX 78701',
    TRUSTED_PROXIES: '127.0.0.1',
  };
  const instances = httpPorts.map((port) => createInstance(directory, port, environment));
  const startInstances = () => Promise.all(instances.map((instance) => instance.start()));
  const stopInstances = (signal) => Promise.all(instances.map((instance) => instance.stop(signal)));

  return {
    environment,
    instances,
    postgres,
    redis,
    relay,
    startInstances,
    stopInstances,
    getLog: () => instances.map((instance) => instance.getLog()).join(''),
    runDoorbook: (...args) => runCommand(process.env.DOORBOOK_BINARY, args, { cwd: directory, env: environment }),

    async start() {
      await postgres.initialize();
      await redis.start();
      await relay.start();
      await startInstances();
    },
    async remove() {
      await stopInstances('SIGKILL');
      await Promise.all([postgres.stop('SIGQUIT'), redis.stop('SIGKILL'), relay.stop()]);
      fs.rmSync(directory, { recursive: true });
    },
  };
}

module.exports = { createCluster };
