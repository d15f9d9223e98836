const { TestEnvironment } = require('jest-environment-node');

/** Runs a test file in the zone of its `@time-zone` docblock pragma. Tests see only a copy of process.env. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.previousTimeZone = process.env.TZ;
    process.env.TZ = context.docblockPragmas['time-zone'] ?? this.previousTimeZone;
  }

  async teardown() {
    process.env.TZ = this.previousTimeZone;
    await super.teardown();
  }
};
