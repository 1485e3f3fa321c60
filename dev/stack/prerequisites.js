const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { runAdminQuery } = require('./database');
const { isPortOpen } = require('./network');
const { REDIS_URL } = require('./settings');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  return (process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : candidates).find((file) => fs.existsSync(file));
}

/** Each check resolves to one line that says what to do, or to nothing when the prerequisite is met. */
const CHECKS = {
  go: async () =>
    spawnSync('go', ['version']).error && 'Go was not found: install Go 1.26 or newer and put it on PATH.',
  chromium: async () => !findChromium() && 'Chromium was not found: install it, or set CHROMIUM_PATH in .env.',
  postgres: () =>
    runAdminQuery('SELECT 1').then(
      () => undefined,
      (error) => `PostgreSQL is not reachable (${error.message || error.code}): start it, or set DATABASE_URL in .env.`,
    ),
  async redis() {
    const { hostname, port } = new URL(REDIS_URL);
    const isReachable = await isPortOpen(hostname, Number(port || 6379));
    return !isReachable && `Redis is not reachable at ${hostname}:${port || 6379}: start it, or set REDIS_URL in .env.`;
  },
};

/** Exits the process when a prerequisite in `names` is missing. */
async function requirePrerequisites(names) {
  const problems = (await Promise.all(names.map((name) => CHECKS[name]()))).filter(Boolean);
  problems.forEach((problem) => console.error(problem));
  if (problems.length > 0) process.exit(1);
}

module.exports = { findChromium, requirePrerequisites };
