import { randomUUID } from 'node:crypto';
import { API_PATHS } from '@calorie-balance/contracts/routes';
import { expect, it } from 'vitest';
import { START_TIME } from '../../test/builders';
import { dumpTables, setUpTestDatabase } from '../../test/test-database';
import { createTestClient, startServerWithClient, startTestServer } from '../../test/test-server';
import { loadInstallation } from './authentication';

const databaseUrl = setUpTestDatabase();
const REGISTRATION = { installationId: randomUUID(), timeZone: 'Asia/Tokyo' };

it('issues a 256-bit token', async () => {
  const server = await startTestServer(databaseUrl);

  expect(await server.sendRequest(API_PATHS.installations, REGISTRATION)).toEqual({
    status: 201,
    body: { token: expect.stringMatching(/^[\w-]{43}$/) },
  });
});

it('does not store the token', async () => {
  const { server, client } = await startServerWithClient(databaseUrl);

  expect(await dumpTables(server.database)).not.toContain(client.token);
});

it('issues no second token for a registered installation ID', async () => {
  const server = await startTestServer(databaseUrl);
  await server.sendRequest(API_PATHS.installations, REGISTRATION);

  const response = await server.sendRequest(API_PATHS.installations, REGISTRATION);

  expect(response).toMatchObject({ status: 409, body: { code: 'installation_exists' } });
});

it.each(['GMT+9', 'Asia/Tokyo\0'])('uses UTC for the unknown time zone %j', async (timeZone) => {
  const server = await startTestServer(databaseUrl);

  const client = await server.registerClient(timeZone);

  expect((await client.getUsage()).resetsAt).toBe(Date.parse('2026-06-02T00:00Z'));
});

it('gives each token of one batch its own result', async () => {
  const server = await startTestServer(databaseUrl);
  const tokyoClient = await server.registerClient('Asia/Tokyo');
  const parisClient = await server.registerClient('Europe/Paris');
  const tokens = [parisClient.token, 'unknown', tokyoClient.token, parisClient.token];

  const results = await Promise.allSettled(
    tokens.map((token) => loadInstallation(server.database, token, START_TIME)),
  );

  expect(results).toMatchObject([
    { value: { account: { timeZone: 'Europe/Paris' } } },
    { reason: { code: 'unauthorized' } },
    { value: { account: { timeZone: 'Asia/Tokyo' } } },
    { value: { account: { timeZone: 'Europe/Paris' } } },
  ]);
});

it('rejects an unknown token', async () => {
  const server = await startTestServer(databaseUrl);

  const response = await createTestClient(server.url, 'unknown').sendRequest(API_PATHS.usage);

  expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
});

it.each([
  API_PATHS.mealEstimate,
  API_PATHS.exerciseEstimate,
  API_PATHS.report,
  API_PATHS.ask,
  API_PATHS.purchases,
])('requires a token for %s', async (path) => {
  const server = await startTestServer(databaseUrl);

  expect((await server.sendRequest(path, {})).status).toBe(401);
});
