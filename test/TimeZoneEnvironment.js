const { TestEnvironment } = require('jest-environment-node');

const systemTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Sets `TZ` on the real process: a test sees only a copy of `process.env`. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
    super(config, context);
  }

  async teardown() {
    process.env.TZ = systemTimeZone;
    await super.teardown();
  }
};
