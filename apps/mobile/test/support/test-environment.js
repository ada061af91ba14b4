const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Exposes Node's fetch, which jest-expo replaces with a stub, so that screen tests reach the real server. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch, AbortController };
  }
};
