const { availableParallelism } = require('node:os');

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  'uqr',
];

/** `testDirectory` is a glob, relative to this file. */
function createProject(platform, testDirectory) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/${testDirectory}/**/*.test.{ts,tsx}`],
    testEnvironment: '<rootDir>/test/support/test-environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    moduleNameMapper: { '^lucide-react-native/icons/': '<rootDir>/test/support/icon-mock.ts' },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-(screens|svg)/lib/commonjs/',
    ],
  };
}

module.exports = {
  // test/device covers each branch on Platform.OS. The remaining source is the same on both platforms.
  projects: [createProject('ios', 'test'), createProject('android', 'test/{acceptance,device}')],
  testSequencer: '<rootDir>/test/support/test-sequencer.js',
  globalSetup: '<rootDir>/test/support/global-setup.js',
  globalTeardown: '<rootDir>/test/support/global-teardown.js',
  // The default would be a single worker on 2 cores.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testTimeout: 120_000,
};
