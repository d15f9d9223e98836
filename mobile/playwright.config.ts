import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/find-chromium';

const PREVIEW_PORT = 8190;
const SERVER_PORT = 8790;

/** Set PREVIEW_URL to test against a running `npm run dev` instead of a new export. */
const runningPreviewUrl = process.env.PREVIEW_URL;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432');
databaseUrl.pathname = 'calorie_balance_e2e';

const WEB_SERVERS = [
  {
    command: 'npm run dev',
    cwd: '../server',
    port: SERVER_PORT,
    env: { PORT: String(SERVER_PORT), DATABASE_URL: databaseUrl.href },
  },
  {
    command: `npm run export && npx expo serve --port ${PREVIEW_PORT}`,
    cwd: 'dev/browser',
    port: PREVIEW_PORT,
    timeout: 600_000,
    env: { EXPO_PUBLIC_SERVER_URL: `http://127.0.0.1:${SERVER_PORT}` },
  },
];

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'e2e/output/results',
  fullyParallel: true,
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Tokyo',
    locale: 'en-US',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: runningPreviewUrl ? [] : WEB_SERVERS,
});
