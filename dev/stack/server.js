const { execFile, execFileSync } = require('node:child_process');
const path = require('node:path');
const { promisify } = require('node:util');

const { REDIS_URL, ROOT_DIRECTORY } = require('./settings');

const SERVER_BINARY = path.join(ROOT_DIRECTORY, '.cache', 'doorbook-dev');
const MAILDEV_BINARY = path.join(ROOT_DIRECTORY, 'node_modules', '.bin', 'maildev');

/** Builds server/dev, the server with its fakes. */
function buildServer() {
  execFileSync('go', ['build', '-o', SERVER_BINARY, './dev'], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    stdio: 'inherit',
  });
}

function getServerEnvironment({
  host = '127.0.0.1',
  port,
  smtpPort,
  databaseUrl,
  redisNamespace,
  mediaDirectory,
  previewOrigins = [],
}) {
  return {
    DATABASE_URL: databaseUrl,
    REDIS_URL,
    REDIS_NAMESPACE: redisNamespace,
    LISTEN_ADDRESS: `${host}:${port}`,
    PUBLIC_URL: `http://${host}:${port}`,
    PREVIEW_ORIGINS: previewOrigins.join(' '),
    JWT_SECRET: 'development-secret-development-secret',
    MEDIA_DIRECTORY: mediaDirectory,
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(smtpPort),
    SMTP_TLS: 'none',
    MAIL_FROM: 'mail@doorbook.example',
    MAIL_POSTAL_ADDRESS: '100 Congress Avenue, Austin, TX 78701',
    SUPPORT_EMAIL: 'help@doorbook.example',
  };
}

// MailDev binds every interface unless it is given both addresses.
const getMailDevArguments = (smtpPort, webPort) =>
  ['--ip', '127.0.0.1', '--web-ip', '127.0.0.1', '--smtp', smtpPort, '--web', webPort, '--silent'].map(String);

function grantPremium(serverEnvironment, email) {
  const until = `${new Date().getFullYear() + 1}-12-31`;
  return promisify(execFile)(SERVER_BINARY, ['grant-premium', '--email', email, '--until', until], {
    env: { ...process.env, ...serverEnvironment },
  });
}

module.exports = {
  buildServer,
  getMailDevArguments,
  getServerEnvironment,
  grantPremium,
  MAILDEV_BINARY,
  SERVER_BINARY,
};
