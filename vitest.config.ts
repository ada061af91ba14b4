import { availableParallelism } from 'node:os';
import { configDefaults, defineConfig } from 'vitest/config';

/** Tests that change process-wide state, such as the environment or an SDK's global client. */
const ISOLATED_TESTS = 'apps/server/test/**/*.isolated.test.ts';

const TIMEOUTS = { testTimeout: 30_000, hookTimeout: 30_000 };

export default defineConfig({
  test: {
    globalSetup: 'apps/server/test/support/global-setup.ts',
    // The default would be a single worker on 2 cores.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    projects: [
      {
        test: {
          ...TIMEOUTS,
          name: 'shared',
          include: ['packages/*/test/**/*.test.ts', 'apps/server/test/**/*.test.ts'],
          exclude: [...configDefaults.exclude, 'apps/server/test/faults/**', ISOLATED_TESTS],
          // A worker imports the server and connects to its database once, for all of its files.
          isolate: false,
        },
      },
      {
        test: {
          ...TIMEOUTS,
          name: 'isolated',
          include: [ISOLATED_TESTS],
          // Databases are named by VITEST_POOL_ID, which two workers can share at the start of a later group.
          sequence: { groupOrder: 1 },
          fileParallelism: false,
        },
      },
    ],
  },
});
