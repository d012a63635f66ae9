const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Exposes setTimeZone, because a test's process.env is a copy that Date does not read. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone('UTC');
  }
};
