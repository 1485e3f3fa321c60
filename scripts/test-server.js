// Runs the Go tests on the PostgreSQL and Redis that .env names.
const { spawnSync } = require('node:child_process');

const { getDatabaseUrl } = require('../dev/stack/database');
const { REDIS_URL, ROOT_DIRECTORY } = require('../dev/stack/settings');

// Each parallel test opens up to 10 connections, and PostgreSQL allows 100 by default.
const PARALLELISM = ['-p', '2', '-parallel', '4'];

const env = { ...process.env, TEST_DATABASE_URL: getDatabaseUrl('postgres'), TEST_REDIS_URL: REDIS_URL };
const goArguments = ['-C', 'server', 'test', '-race', '-timeout', '30m', ...PARALLELISM, './...'];
process.exitCode = spawnSync('go', goArguments, { cwd: ROOT_DIRECTORY, env, stdio: 'inherit' }).status ?? 1;
