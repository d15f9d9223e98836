import { randomUUID } from 'node:crypto';
import { API_PATHS } from '@calorie-balance/contracts/routes';
import { describe, expect, it } from 'vitest';
import { buildAskRequest, buildFakePurchase, buildMealRequest, getTimeAfterDays } from '../../test/builders';
import { createFailingProvider } from '../../test/controlled-provider';
import { setUpTestDatabase } from '../../test/test-database';
import { startServerWithClient, startTestServer, type TestServer } from '../../test/test-server';

const databaseUrl = setUpTestDatabase();

describe('registrations', () => {
  function registerFromAddress(server: TestServer, address: string) {
    const body = { installationId: randomUUID(), timeZone: 'UTC' };
    return server.sendRequest(API_PATHS.installations, body, { headers: { 'x-forwarded-for': address } });
  }

  it.each([
    ['192.0.2.1', '192.0.2.1', 429],
    ['192.0.2.1', '::ffff:192.0.2.1', 429],
    ['192.0.2.1', '192.0.2.2', 201],
    ['2001:db8::1', '2001:db8::ffff:2', 429],
    ['2001:db8::1', '2001:db8:0:1::1', 201],
  ])('after one from %s, answers %s with %i', async (firstAddress, secondAddress, expectedStatus) => {
    const server = await startTestServer(databaseUrl, {
      limits: { registrationsPerHour: 1 },
      trustedProxies: '127.0.0.1',
    });
    await registerFromAddress(server, firstAddress);

    expect((await registerFromAddress(server, secondAddress)).status).toBe(expectedStatus);
  });

  it('ignores X-Forwarded-For from an untrusted address', async () => {
    const server = await startTestServer(databaseUrl, { limits: { registrationsPerHour: 1 } });
    await registerFromAddress(server, '192.0.2.1');

    expect((await registerFromAddress(server, '192.0.2.2')).body.code).toBe('too_many_registrations');
  });
});

describe('attempts', () => {
  it('counts failed requests', async () => {
    const { client } = await startServerWithClient(databaseUrl, {
      estimateProvider: createFailingProvider(new Error('Provider failure')),
      limits: { attemptsPerHour: 2 },
    });
    await client.estimateMeals(2);

    expect(await client.estimateMeal()).toMatchObject({ status: 429, body: { code: 'too_many_attempts' } });
  });

  it('counts purchases', async () => {
    const { client } = await startServerWithClient(databaseUrl, { limits: { attemptsPerHour: 1 } });
    const purchase = buildFakePurchase('points_50', null);
    await client.submitPurchase(purchase);

    expect((await client.submitPurchase(purchase)).body.code).toBe('too_many_attempts');
  });
});

describe('daily spend', () => {
  async function exhaustFreeTier() {
    const { server, client } = await startServerWithClient(databaseUrl, {
      limits: { providerCallsPerDay: { free: 1, paid: 1, sandbox: 0 } },
    });
    await client.estimateMeal();
    return { server, client: await server.registerClient() };
  }

  it('refuses every account of the tier without charging it', async () => {
    const { client } = await exhaustFreeTier();

    const response = await client.estimateMeal();

    expect(response).toMatchObject({ status: 503, body: { code: 'daily_spend_exceeded' } });
    expect((await client.getUsage()).used).toBe(0);
  });

  it('serves subscribers when the free tier is exhausted', async () => {
    const { client } = await exhaustFreeTier();
    await client.submitPurchase(buildFakePurchase('plus_monthly', getTimeAfterDays(30)));

    expect((await client.estimateMeal()).status).toBe(200);
  });

  it('resets at midnight UTC', async () => {
    const { server, client } = await exhaustFreeTier();

    server.setNow(Date.parse('2026-06-02T00:00Z'));

    expect((await client.estimateMeal()).status).toBe(200);
  });
});

describe('request size', () => {
  const LONGEST_MESSAGE = { role: 'user', text: 'あ'.repeat(4000) };

  it.each([
    [2_000_000, 200, undefined],
    [2_200_000, 413, 'body_too_large'],
  ])('answers a photo of %i characters with %i', async (length, expectedStatus, expectedCode) => {
    const { server, client } = await startServerWithClient(databaseUrl);

    const response = await server.fastify.inject({
      method: 'POST',
      url: API_PATHS.mealEstimate,
      headers: { authorization: `Bearer ${client.token}` },
      body: buildMealRequest({ photoBase64: '/9j/'.padEnd(length, 'A') }),
    });

    expect([response.statusCode, response.json().code]).toEqual([expectedStatus, expectedCode]);
  });

  it.each([
    [21, 200, undefined],
    [22, 400, 'too_many_messages'],
  ])('answers %i messages with %i', async (messageCount, expectedStatus, expectedCode) => {
    const { client } = await startServerWithClient(databaseUrl);

    const { status, body } = await client.sendRequest(
      API_PATHS.ask,
      buildAskRequest({ messages: Array(messageCount).fill(LONGEST_MESSAGE) }),
    );

    expect([status, body.code]).toEqual([expectedStatus, expectedCode]);
  });
});
