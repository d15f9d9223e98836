import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'test/global-setup.ts',
    // No test measures speed, so the timeouts allow for a slow, busy machine.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    // A test opens up to 20 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
  },
});
