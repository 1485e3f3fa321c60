// Runs a server command on the development data: npm run dev:server -- grant-premium --email ADDRESS --until DATE
const { spawnSync } = require('node:child_process');

const { environment } = require('./environment');
const { buildServer, SERVER_BINARY } = require('./stack/server');

buildServer();
process.exitCode = spawnSync(SERVER_BINARY, process.argv.slice(2), {
  env: { ...process.env, ...environment },
  stdio: 'inherit',
}).status;
