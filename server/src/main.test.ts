import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { API_PATHS } from '@calorie-balance/contracts/routes';
import { expect, it, onTestFinished, vi } from 'vitest';
import { generateEnvironment } from '../test/environment';
import { setUpTestDatabase } from '../test/test-database';
import { createTestClient } from '../test/test-server';

const SETTINGS = await generateEnvironment(setUpTestDatabase());

/** Starts the production entry. Its clients are real, so these tests call no AI or purchase route. */
function spawnServer(env: Record<string, string | undefined>) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', fileURLToPath(new URL('main.ts', import.meta.url))],
    { env },
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const exitResult = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  onTestFinished(() => void child.kill('SIGKILL'));
  const waitForUrl = () =>
    vi.waitUntil(() => /listening at (http[^"]+)/.exec(output)?.[1], { timeout: 100_000 });
  return { child, exitResult, waitForUrl };
}

it('serves the API with valid settings', async () => {
  const serverUrl = await spawnServer(SETTINGS).waitForUrl();

  const response = await createTestClient(serverUrl).sendRequest(API_PATHS.installations, {
    installationId: crypto.randomUUID(),
    timeZone: 'UTC',
  });

  expect(response.status).toBe(201);
});

it('exits with code 0 on SIGTERM', async () => {
  const { child, exitResult, waitForUrl } = spawnServer(SETTINGS);
  await waitForUrl();

  child.kill('SIGTERM');

  expect((await exitResult).exitCode).toBe(0);
});

it('exits with the name of every missing or invalid setting', async () => {
  const { exitResult } = spawnServer({
    ...SETTINGS,
    DATABASE_URL: undefined,
    OPENAI_MODEL: '',
    APP_STORE_APP_ID: 'secret',
  });

  expect(await exitResult).toEqual({
    exitCode: 1,
    output: `Invalid settings (see .env.example):
"DATABASE_URL" is required
"OPENAI_MODEL" is required
"APP_STORE_APP_ID" must be a number
`,
  });
});
