const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Starts each test file in UTC and gives it `setTimeZone`. A test cannot set
 * `TZ` itself, because Jest hands it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone('UTC');
  }
};
