import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { onTestFailed, onTestFinished, vi } from 'vitest';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const PRINTED_OUTPUT_LENGTH = 4000;

/** Polls `getValue` until it is truthy, and resolves to that value. */
export function waitUntil(getValue, timeout = 120_000) {
  return vi.waitUntil(getValue, { timeout, interval: 100 });
}

export async function findFreePort() {
  const server = createServer().listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/**
 * Starts a process, and resolves when its output has `readyText`. A test therefore never uses a port that another
 * process took. The process is killed when the test ends.
 */
export async function startProcess(command, commandArguments, { environment, readyText }) {
  const child = spawn(command, commandArguments, { env: { PATH: process.env.PATH, ...environment } });
  await once(child, 'spawn');
  const exit = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  async function killProcess() {
    child.kill('SIGKILL');
    await exit;
  }
  onTestFinished(killProcess);
  onTestFailed(() => console.error(`output of ${command}, pid=${child.pid}:\n${output.slice(-PRINTED_OUTPUT_LENGTH)}`));

  await waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`command=${command} exited with exitCode=${child.exitCode}`);
    return output.includes(readyText);
  });
  return { kill: killProcess, pause: () => child.kill('SIGSTOP'), resume: () => child.kill('SIGCONT') };
}
