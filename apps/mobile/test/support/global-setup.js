const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { createServer } = require('node:net');
const { resolve } = require('node:path');

async function findFreePort() {
  const server = createServer().listen(0);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts one dev server on an empty database. Each test creates its own account on it. */
module.exports = async function startApiServer({ rootDir }) {
  const port = await findFreePort();
  const serverProcess = spawn(
    process.execPath,
    ['--import', 'tsx', 'apps/server/test/support/start-dev-server.ts', 'screens'],
    {
      cwd: resolve(rootDir, '../..'),
      env: { ...process.env, PORT: String(port) },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  await new Promise((resolveStart, rejectStart) => {
    serverProcess.stdout.on('data', (output) => String(output).includes('server is listening') && resolveStart());
    serverProcess.on('exit', (exitCode) => rejectStart(new Error(`API server exited with exitCode=${exitCode}`)));
  });
  globalThis.apiServerProcess = serverProcess;
  process.env.TEST_API_URL = `http://127.0.0.1:${port}`;
};
