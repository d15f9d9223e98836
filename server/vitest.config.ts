import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'test/global-setup.ts',
    testTimeout: 30_000,
    hookTimeout: 60_000,
    // A test opens up to 20 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
  },
});
