const { spawn } = require('node:child_process');
const { randomBytes } = require('node:crypto');
const { once } = require('node:events');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } = require('./database');
const { findFreePort, waitForPort } = require('./network');
const { buildServer, getMailDevArguments, getServerEnvironment, MAILDEV_BINARY, SERVER_BINARY } = require('./server');

async function stopProcess(child) {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill('SIGTERM');
  await once(child, 'exit');
}

/** Starts the development server and MailDev on free ports, with a database, Redis namespace and media directory of their own. */
async function startTestStack({ previewOrigins } = {}) {
  const name = `doorbook_test_${randomBytes(4).toString('hex')}`;
  const [port, smtpPort, inboxPort] = await Promise.all([findFreePort(), findFreePort(), findFreePort()]);
  const mediaDirectory = fs.mkdtempSync(path.join(os.tmpdir(), `${name}-`));
  const environment = {
    ...getServerEnvironment({
      port,
      smtpPort,
      databaseUrl: getDatabaseUrl(name),
      redisNamespace: name,
      mediaDirectory,
      previewOrigins,
    }),
    // Lets each test client use its own X-Forwarded-For, and so its own rate limit.
    TRUSTED_PROXIES: '127.0.0.1',
  };
  buildServer();
  await createDatabaseIfMissing(name);

  const stdio = ['ignore', 'ignore', 'inherit'];
  const startServer = () => spawn(SERVER_BINARY, ['serve'], { env: { ...process.env, ...environment }, stdio });
  const mailDev = spawn(MAILDEV_BINARY, getMailDevArguments(smtpPort, inboxPort), { stdio });
  let server = startServer();
  await Promise.all([port, smtpPort, inboxPort].map((openPort) => waitForPort('127.0.0.1', openPort)));

  return {
    apiUrl: environment.PUBLIC_URL,
    inboxUrl: `http://127.0.0.1:${inboxPort}`,
    environment,
    async restartServer() {
      await stopProcess(server);
      server = startServer();
      await waitForPort('127.0.0.1', port);
    },
    async stopStack() {
      await Promise.all([server, mailDev].map(stopProcess));
      await dropDatabase(name);
      fs.rmSync(mediaDirectory, { recursive: true, force: true });
    },
  };
}

module.exports = { startTestStack };
