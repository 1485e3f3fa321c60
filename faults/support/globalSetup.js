const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { createTemporaryDirectory } = require('./processes');
const { ROOT_DIRECTORY } = require('../../dev/stack/settings');

/** Builds the production binary outside the checkout, and passes its path to the workers. */
module.exports = function buildProductionBinary() {
  const directory = createTemporaryDirectory();
  process.env.DOORBOOK_BINARY = path.join(directory, 'doorbook');
  execFileSync('go', ['build', '-o', process.env.DOORBOOK_BINARY, './cmd/doorbook'], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    stdio: 'inherit',
  });
  return () => fs.rmSync(directory, { recursive: true });
};
