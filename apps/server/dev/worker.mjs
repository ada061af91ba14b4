// Worker entry for development and tests, where the tasks are TypeScript source that tsx must load.
import { register } from 'tsx/esm/api';

register();

const tasks = await import('../src/worker.ts');

// Piscina looks up each task by name in the result of `await import()`, and `export *` would load before `register`.
// A module that exports `then` is a thenable, so that import resolves to `tasks`.
export function then(resolve) {
  resolve(tasks);
}
