const { default: DefaultSequencer } = require('@jest/test-sequencer');

function isAndroidTest({ context }) {
  return context.config.displayName.name === 'android';
}

/**
 * Starts one worker on iOS and the next on Android. With an empty cache, workers that start on the same platform
 * transform the same modules concurrently, which duplicates the work.
 */
module.exports = class extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const iosTests = sortedTests.filter((test) => !isAndroidTest(test));
    return [...iosTests.slice(0, 1), ...sortedTests.filter(isAndroidTest), ...iosTests.slice(1)];
  }
};
