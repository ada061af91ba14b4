// Worker entry for development and tests, where the tasks are TypeScript source that tsx must load.
import { register } from 'tsx/esm/api';

register();

export default await import('../src/worker.ts');
