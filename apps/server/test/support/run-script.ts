import { execFile } from 'node:child_process';

/** Runs a TypeScript file in a new process that has only `environment`, and resolves when it exits. */
export function runScript(path, environment) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', path],
      { env: environment, timeout: 25_000 },
      (error, stdout, stderr) => resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}
