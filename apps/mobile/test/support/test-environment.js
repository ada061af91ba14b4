const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class extends ReactNativeEnvironment {
  timers = [];
  isTornDown = false;

  /** The timers of the query cache and of Sentry would keep the worker alive, and each file's modules in memory. */
  trackTimers(startTimer) {
    return (...timerArguments) => {
      const timer = startTimer(...timerArguments);
      if (this.isTornDown) clearTimeout(timer);
      else this.timers.push(timer);
      return timer;
    };
  }

  async setup() {
    await super.setup();
    // jest-expo replaces fetch with a stub. setup.ts restores Node's, so that screen tests reach the real server.
    this.global.nodeGlobals = { fetch, AbortController };
    this.global.setTimeout = this.trackTimers(setTimeout);
    this.global.setInterval = this.trackTimers(setInterval);
  }

  async teardown() {
    this.isTornDown = true;
    this.timers.splice(0).forEach((timer) => clearTimeout(timer));
    await super.teardown();
  }
};
