const { execFileSync } = require('node:child_process');
const { once } = require('node:events');
const http = require('node:http');
const path = require('node:path');
const serveStatic = require('serve-static');

const { requirePrerequisites } = require('../../dev/stack/prerequisites');
const { EXPO_BINARY, ROOT_DIRECTORY } = require('../../dev/stack/settings');
const { startTestStack } = require('../../dev/stack/testStack');

const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

function exportPreview() {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(EXPO_BINARY, ['export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_DIRECTORY,
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

async function servePreview() {
  const serveFile = serveStatic(path.join(DEV_DIRECTORY, 'dist'));
  const server = http.createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}

/** Exports the preview and starts the stack. Set E2E_REUSE_PREVIEW=1 to skip the export while only tests change. */
module.exports = async function setUpStack() {
  await requirePrerequisites(['go', 'postgres', 'redis', 'chromium']);
  if (!process.env.E2E_REUSE_PREVIEW) exportPreview();
  const previewServer = await servePreview();
  const previewUrl = `http://127.0.0.1:${previewServer.address().port}`;
  const { apiUrl, inboxUrl, environment, stopStack } = await startTestStack({ previewOrigins: [previewUrl] });
  process.env.E2E_STACK = JSON.stringify({ apiUrl, inboxUrl, previewUrl, environment });

  return async () => {
    previewServer.close();
    await stopStack();
  };
};
