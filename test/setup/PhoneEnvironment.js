const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** React Native's environment plus CanvasKit, on which Skia's Jest build draws real pixels. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  timeouts = [];

  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit();
    this.global.setTimeout = (...args) => {
      const timeout = setTimeout(...args);
      this.timeouts.push(timeout);
      return timeout;
    };
  }

  async teardown() {
    // RTK Query keeps unused results on timers that would outlive the test file.
    this.timeouts.forEach(clearTimeout);
    await super.teardown();
  }
};
