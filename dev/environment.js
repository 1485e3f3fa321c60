const path = require('node:path');

const { getServerEnvironment } = require('./stack/server');
const { DATABASE_URL, ROOT_DIRECTORY } = require('./stack/settings');

const HOST = process.env.DEV_HOST ?? '127.0.0.1';
const DEFAULT_PORTS = { DEV_API_PORT: 8080, DEV_APP_PORT: 8081, DEV_INBOX_PORT: 1080, DEV_SMTP_PORT: 1025 };

const getPort = (name) => Number(process.env[name] ?? DEFAULT_PORTS[name]);

/** The variables of the server that `npm run dev` starts. */
const environment = getServerEnvironment({
  host: HOST,
  port: getPort('DEV_API_PORT'),
  smtpPort: getPort('DEV_SMTP_PORT'),
  databaseUrl: DATABASE_URL,
  redisNamespace: 'doorbook_dev',
  mediaDirectory: path.join(ROOT_DIRECTORY, '.data', 'media'),
  previewOrigins: ['localhost', HOST].map((host) => `http://${host}:${getPort('DEV_APP_PORT')}`),
});

module.exports = { DEFAULT_PORTS, environment, getPort, HOST };
