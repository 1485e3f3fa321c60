const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const environmentFile = path.join(ROOT_DIRECTORY, '.env');
if (fs.existsSync(environmentFile)) process.loadEnvFile(environmentFile);

module.exports = {
  ROOT_DIRECTORY,
  EXPO_BINARY: path.join(ROOT_DIRECTORY, 'node_modules', '.bin', 'expo'),
  DATABASE_URL: process.env.DATABASE_URL ?? 'postgres:///doorbook_dev',
  REDIS_URL: process.env.REDIS_URL ?? 'redis://127.0.0.1:6379',
};
