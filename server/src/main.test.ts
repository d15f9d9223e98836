import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { API_PATHS } from '@calorie-balance/contracts/routes';
import { expect, it, onTestFinished, vi } from 'vitest';
import { generateCertificateChain } from '../test/certificate-chain';
import { setUpTestDatabase } from '../test/test-database';
import { createTestClient } from '../test/test-server';

const SETTINGS = {
  DATABASE_URL: setUpTestDatabase(),
  PORT: '0',
  OPENAI_API_KEY: 'test',
  OPENAI_MODEL: 'test-model',
  ANTHROPIC_API_KEY: 'test',
  ANTHROPIC_MODEL: 'test-model',
  APP_STORE_BUNDLE_ID: 'app.example.tracker',
  APP_STORE_APP_ID: '1234',
  APP_STORE_ROOT_CERTIFICATE: (await generateCertificateChain()).rootCertificate.toString('base64'),
  GOOGLE_PLAY_PACKAGE_NAME: 'app.example.tracker',
  GOOGLE_PLAY_CLIENT_EMAIL: 'server@project.example',
  GOOGLE_PLAY_PRIVATE_KEY: 'test',
  GOOGLE_PUBSUB_AUDIENCE: 'https://server.example',
  GOOGLE_PUBSUB_SERVICE_ACCOUNT: 'push@project.example',
};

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
    vi.waitUntil(() => /listening at (http[^"]+)/.exec(output)?.[1], { timeout: 28_000 });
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
    APP_STORE_ROOT_CERTIFICATE: 'AAAA',
  });

  expect(await exitResult).toEqual({
    exitCode: 1,
    output: `Invalid settings (see .env.example):
"DATABASE_URL" is required
"OPENAI_MODEL" is required
"APP_STORE_APP_ID" must be a number
"APP_STORE_ROOT_CERTIFICATE" must be a base64-encoded certificate
`,
  });
});
