import { API_PATHS } from '@calorie-balance/contracts/routes';
import { describe, expect, it } from 'vitest';
import {
  buildAskRequest,
  buildFakePurchase,
  buildMealRequest,
  buildSummary,
  getTimeAfterDays,
  START_TIME,
} from '../../test/builders';
import { createControlledProvider, createFailingProvider } from '../../test/controlled-provider';
import { setUpTestDatabase } from '../../test/test-database';
import { createTestClient, startServerWithClient, startTestServer } from '../../test/test-server';
import { reservations } from '../database/schema';
import { ApiError } from '../http/api-error';

const databaseUrl = setUpTestDatabase();
const failingProvider = createFailingProvider(new ApiError('provider_unavailable', 'Provider failure'));

/** Sends a meal estimate and returns while the provider is working on it. */
async function startPendingEstimate(signal?: AbortSignal) {
  const provider = createControlledProvider();
  const { server, client } = await startServerWithClient(databaseUrl, { estimateProvider: provider });
  const request = buildMealRequest();
  const settlement = Promise.allSettled([client.sendRequest(API_PATHS.mealEstimate, request, { signal })]);
  await provider.waitForCall();
  return { provider, server, client, request, settlement };
}

describe('a reservation', () => {
  it('precedes the provider call', async () => {
    const { client } = await startPendingEstimate();

    expect((await client.getUsage()).used).toBe(1);
  });

  it('returns the allowance when the provider fails', async () => {
    const { client } = await startServerWithClient(databaseUrl, { estimateProvider: failingProvider });

    const response = await client.estimateMeal();

    expect(response).toMatchObject({ status: 502, body: { code: 'provider_unavailable' } });
    expect((await client.getUsage()).used).toBe(0);
  });

  it('returns the point when the provider fails', async () => {
    const { server, client } = await startServerWithClient(databaseUrl, {
      estimateProvider: failingProvider,
    });
    await client.submitPurchase(buildFakePurchase('points_50', null));
    await server.database.execute('UPDATE accounts SET used_count = 5');

    await client.estimateMeal();

    expect(await client.getUsage()).toMatchObject({ used: 5, points: 50 });
  });

  it('is released at the deadline', async () => {
    const { client } = await startServerWithClient(databaseUrl, {
      estimateProvider: createControlledProvider(),
      limits: { aiDeadlineMs: 200 },
    });

    const response = await client.estimateMeal();

    expect(response).toMatchObject({ status: 504, body: { code: 'deadline_exceeded' } });
    expect((await client.getUsage()).used).toBe(0);
  });

  it('is released when the client disconnects', async () => {
    const controller = new AbortController();
    const { client } = await startPendingEstimate(controller.signal);

    controller.abort();

    await expect.poll(client.getUsage).toMatchObject({ used: 0 });
  });

  it('does not credit the next day when it is released after midnight', async () => {
    const { provider, server, client, settlement } = await startPendingEstimate();
    server.setNow(getTimeAfterDays(1));
    await client.sendRequest(API_PATHS.ask, buildAskRequest());

    provider.rejectCalls();
    await settlement;

    expect((await client.getUsage()).used).toBe(1);
  });
});

describe('maintenance', () => {
  it.each([
    ['keeps', 30_000, 1],
    ['releases', 46_000, 0],
  ])("%s another server's unsettled reservation after %i ms", async (_action, ageMs, expectedCount) => {
    const { client } = await startPendingEstimate();
    const secondServer = await startTestServer(databaseUrl);
    secondServer.setNow(START_TIME + ageMs);

    await secondServer.runMaintenance();

    expect((await client.getUsage()).used).toBe(expectedCount);
  });

  it('does not release a charged request', async () => {
    const { server, client } = await startServerWithClient(databaseUrl);
    await client.estimateMeal();
    server.setNow(START_TIME + 46_000);

    await server.runMaintenance();

    expect((await client.getUsage()).used).toBe(1);
  });

  it('deletes the record of a charge after a day', async () => {
    const { server, client } = await startServerWithClient(databaseUrl);
    await client.estimateMeal();
    server.setNow(getTimeAfterDays(1) + 1);

    await server.runMaintenance();

    expect(await server.database.$count(reservations)).toBe(0);
  });
});

describe('a repeated request ID', () => {
  it('is charged once', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    const request = buildMealRequest();
    await client.estimateMeal(request);

    expect(await client.estimateMeal(request)).toMatchObject({ status: 200, body: { usage: { used: 1 } } });
  });

  it('is charged once when the copies are concurrent', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    const request = buildMealRequest();

    await Promise.all(Array.from({ length: 20 }, () => client.estimateMeal(request)));

    expect((await client.getUsage()).used).toBe(1);
  });

  it('is answered when its first copy used the last of the allowance', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    const request = buildMealRequest();
    await client.estimateMeals(4);
    await client.estimateMeal(request);

    expect((await client.estimateMeal(request)).status).toBe(200);
  });

  it("is charged once although today's totals have changed", async () => {
    const { client } = await startServerWithClient(databaseUrl);
    const request = buildAskRequest();
    await client.sendRequest(API_PATHS.ask, request);

    await client.sendRequest(API_PATHS.ask, {
      ...request,
      summary: buildSummary([{ date: '2026-06-01', restingKcal: 760 }]),
    });

    expect((await client.getUsage()).used).toBe(1);
  });

  it('is charged again for different input', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    const request = buildMealRequest();
    await client.estimateMeal(request);

    await client.estimateMeal({ ...request, description: 'Curry' });

    expect((await client.getUsage()).used).toBe(2);
  });

  it('keeps the first charge when the repeat fails', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    const failingServer = await startTestServer(databaseUrl, { estimateProvider: failingProvider });
    const request = buildMealRequest();
    await client.estimateMeal(request);

    await createTestClient(failingServer.url, client.token).estimateMeal(request);

    expect((await client.getUsage()).used).toBe(1);
  });

  it('gets no other error when it races with the release of its first copy', async () => {
    const { client } = await startServerWithClient(databaseUrl, {
      estimateProvider: failingProvider,
      limits: { attemptsPerHour: 200 },
    });
    const request = buildMealRequest();

    const responses = await Promise.all(Array.from({ length: 200 }, () => client.estimateMeal(request)));

    expect(new Set(responses.map(({ body }) => body.code))).toEqual(
      new Set(['provider_unavailable', 'request_in_progress']),
    );
  });

  it('is refused while the first copy is running', async () => {
    const { client, request } = await startPendingEstimate();

    expect(await client.estimateMeal(request)).toMatchObject({
      status: 409,
      body: { code: 'request_in_progress' },
    });
  });

  it('is refused after five free repeats', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    const request = buildMealRequest();
    await client.estimateMeals(6, request);

    expect(await client.estimateMeal(request)).toMatchObject({
      status: 429,
      body: { code: 'too_many_attempts' },
    });
  });
});
