const { execFile, execFileSync, spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');

const { waitUntil } = require('../../dev/stack/network');

const getPostgresId = (flag) => Number(execFileSync('id', [flag, 'postgres']));

// PostgreSQL refuses to run as root, and file permissions do not apply to root.
const PROCESS_OWNER = process.getuid() === 0 ? { uid: getPostgresId('-u'), gid: getPostgresId('-g') } : null;

function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'doorbook-faults-'));
  if (PROCESS_OWNER) fs.chownSync(directory, PROCESS_OWNER.uid, PROCESS_OWNER.gid);
  return directory;
}

/** Runs a command to its end. `options` is `{ cwd, env? }`. */
const runCommand = (command, args, options) => promisify(execFile)(command, args, { ...PROCESS_OWNER, ...options });

/** A server process that can be started and stopped repeatedly. `isReady` may reject while it starts. */
function createProcess({ command, args, options, isReady }) {
  let child;
  let log = '';
  const isRunning = () => child?.exitCode === null && child.signalCode === null;

  return {
    /** Returns the output of every run. */
    getLog: () => log,

    async start() {
      child = spawn(command, args, { ...PROCESS_OWNER, ...options });
      for (const output of [child.stdout, child.stderr]) output.on('data', (chunk) => (log += chunk));
      await once(child, 'spawn');
      await waitUntil(`${command} is ready`, () => {
        if (!isRunning()) throw new Error(`${command} exited while starting:\n${log}`);
        return isReady().catch(() => false);
      });
    },

    /** Resolves to the exit code, which is null when `signal` killed the process. */
    async stop(signal = 'SIGTERM') {
      if (isRunning()) {
        child.kill(signal);
        await once(child, 'close');
      }
      return child?.exitCode;
    },
  };
}

module.exports = { createProcess, createTemporaryDirectory, runCommand };
