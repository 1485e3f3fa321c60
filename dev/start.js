const concurrently = require('concurrently');
const path = require('node:path');

const demoLogin = require('./demoLogin');
const { DEFAULT_PORTS, environment, getPort, HOST } = require('./environment');
const { seedAccount } = require('./seed');
const { authenticate } = require('./stack/agentClient');
const { createDatabaseIfMissing } = require('./stack/database');
const { isPortOpen, waitForPort } = require('./stack/network');
const { requirePrerequisites } = require('./stack/prerequisites');
const { buildServer, getMailDevArguments, grantPremium, MAILDEV_BINARY, SERVER_BINARY } = require('./stack/server');
const { DATABASE_URL, EXPO_BINARY, ROOT_DIRECTORY } = require('./stack/settings');

// A relative path needs no shell quoting, wherever the checkout is.
const buildCommand = (binary, ...args) => [path.relative(ROOT_DIRECTORY, binary), ...args].join(' ');

async function requireFreePorts() {
  for (const name of Object.keys(DEFAULT_PORTS)) {
    if (await isPortOpen(HOST, getPort(name))) {
      throw new Error(`Port ${getPort(name)} is in use: stop the other program, or set ${name} in .env.`);
    }
  }
}

async function createDemoAccountIfMissing() {
  let client;
  try {
    client = await authenticate(environment.PUBLIC_URL, '/auth/signup', demoLogin);
  } catch (error) {
    if (error.status === 409) return;
    throw error;
  }
  await grantPremium(environment, demoLogin.email);
  await seedAccount(client, environment.PUBLIC_URL);
}

function startProcesses() {
  const expoHost = process.env.DEV_HOST ? '--lan' : '--localhost';
  return concurrently(
    [
      { name: 'server', command: buildCommand(SERVER_BINARY, 'serve'), env: environment },
      {
        name: 'inbox',
        command: buildCommand(
          MAILDEV_BINARY,
          ...getMailDevArguments(getPort('DEV_SMTP_PORT'), getPort('DEV_INBOX_PORT')),
        ),
      },
      {
        name: 'app',
        command: buildCommand(EXPO_BINARY, 'start', 'dev', expoHost, '--port', getPort('DEV_APP_PORT')),
        env: {
          EXPO_PUBLIC_API_URL: environment.PUBLIC_URL,
          EXPO_NO_METRO_LAZY: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_OFFLINE: '1',
          EXPO_UNSTABLE_HEADLESS: '1',
          REACT_NATIVE_PACKAGER_HOSTNAME: HOST,
        },
      },
    ],
    { cwd: ROOT_DIRECTORY, killOthersOn: ['success', 'failure'] },
  );
}

function printAddresses() {
  const appPort = getPort('DEV_APP_PORT');
  const phoneAddress = process.env.DEV_HOST
    ? `exp://${HOST}:${appPort} in Expo Go`
    : 'run DEV_HOST=<LAN address> npm run dev';
  console.log(`
Doorbook is running. Ctrl-C stops it.
  Browser preview  http://localhost:${appPort}
  Phone            ${phoneAddress}
  Server           ${environment.PUBLIC_URL}
  Mail inbox       http://127.0.0.1:${getPort('DEV_INBOX_PORT')}
  Demo login       ${demoLogin.email} / ${demoLogin.password}
`);
}

async function main() {
  await requirePrerequisites(['go', 'postgres', 'redis']);
  await requireFreePorts();
  console.log('Building the server…');
  buildServer();
  await createDatabaseIfMissing(new URL(DATABASE_URL).pathname.slice(1));

  const { commands, result } = startProcesses();
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
  try {
    await Promise.all([waitForPort(HOST, getPort('DEV_API_PORT')), waitForPort('127.0.0.1', getPort('DEV_SMTP_PORT'))]);
    await createDemoAccountIfMissing();
    await waitForPort('localhost', getPort('DEV_APP_PORT'));
  } catch (error) {
    commands.forEach((command) => command.kill());
    throw error;
  }
  printAddresses();
}

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
