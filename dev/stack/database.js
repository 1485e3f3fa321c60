const fs = require('node:fs');
const os = require('node:os');
const { Client, escapeIdentifier } = require('pg');

const { DATABASE_URL } = require('./settings');

// Where the Go driver looks for the local socket too.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/private/tmp', '/tmp'];

/** Returns DATABASE_URL with another database's name. */
function getDatabaseUrl(databaseName) {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runQuery(databaseUrl, text, values) {
  const url = new URL(databaseUrl);
  if (!url.host && !url.searchParams.has('host')) {
    url.searchParams.set(
      'host',
      process.env.PGHOST ?? SOCKET_DIRECTORIES.find((directory) => fs.existsSync(directory)),
    );
  }
  if (!url.username && !url.searchParams.has('user'))
    url.searchParams.set('user', process.env.PGUSER ?? os.userInfo().username);

  const client = new Client({ connectionString: url.href, connectionTimeoutMillis: 5_000 });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

const runAdminQuery = (text, values) => runQuery(getDatabaseUrl('postgres'), text, values);

async function createDatabaseIfMissing(databaseName) {
  const { rowCount } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  if (rowCount === 0) await runAdminQuery(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
}

const dropDatabase = (databaseName) =>
  runAdminQuery(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`);

module.exports = { createDatabaseIfMissing, dropDatabase, getDatabaseUrl, runAdminQuery, runQuery };
