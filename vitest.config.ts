import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/*/test/**/*.test.ts', 'apps/server/test/**/*.test.ts'],
    globalSetup: 'apps/server/test/support/global-setup.ts',
    testTimeout: 30_000,
    hookTimeout: 30_000,
  },
});
