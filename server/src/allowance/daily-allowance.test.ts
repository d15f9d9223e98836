import { countBy } from 'es-toolkit';
import { expect, it } from 'vitest';
import { buildFakePurchase, getTimeAfterDays } from '../../test/builders';
import { setUpTestDatabase } from '../../test/test-database';
import { createTestClient, startServerWithClient, startTestServer } from '../../test/test-server';

const databaseUrl = setUpTestDatabase();

it('gives a new installation 5 requests until its local midnight', async () => {
  const server = await startTestServer(databaseUrl);

  const client = await server.registerClient('Europe/Berlin');

  expect(await client.getUsage()).toEqual({
    used: 0,
    allowance: 5,
    points: 0,
    resetsAt: Date.parse('2026-06-02T00:00+02:00'),
  });
});

it('refuses the sixth request of a day', async () => {
  const { client } = await startServerWithClient(databaseUrl);
  await client.estimateMeals(5);

  expect(await client.estimateMeal()).toMatchObject({
    status: 429,
    body: { code: 'allowance_exhausted', usage: { used: 5, allowance: 5, points: 0 } },
  });
});

it.each([
  ['2026-06-01T23:59:59+09:00', 2],
  ['2026-06-02T00:00:00+09:00', 0],
])('at %s reports %i used requests in Tokyo', async (time, expectedCount) => {
  const { server, client } = await startServerWithClient(databaseUrl);
  await client.estimateMeals(2);

  server.setNow(Date.parse(time));

  expect((await client.getUsage()).used).toBe(expectedCount);
});

it('spends points only after the allowance', async () => {
  const { client } = await startServerWithClient(databaseUrl);
  await client.submitPurchase(buildFakePurchase('points_50', null));

  await client.estimateMeals(6);

  expect(await client.getUsage()).toMatchObject({ used: 5, points: 49 });
});

it('shares 50 requests among the installations of one subscription', async () => {
  const { server, client } = await startServerWithClient(databaseUrl);
  const secondClient = await server.registerClient();
  const purchase = buildFakePurchase('plus_monthly', getTimeAfterDays(30));
  await client.submitPurchase(purchase);
  await secondClient.submitPurchase(purchase);
  await client.estimateMeals(50);

  expect(await secondClient.estimateMeal()).toMatchObject({
    status: 429,
    body: { usage: { used: 50, allowance: 50 } },
  });
});

it('grants exactly 8 of 200 concurrent requests over two servers with allowance 5 and 3 points', async () => {
  const options = { limits: { attemptsPerHour: 200 } };
  const { server, client } = await startServerWithClient(databaseUrl, options);
  const secondServer = await startTestServer(databaseUrl, options);
  const secondClient = createTestClient(secondServer.url, client.token);
  await server.database.execute('UPDATE accounts SET purchased_points = 3');

  const responses = await Promise.all(
    Array.from({ length: 100 }).flatMap(() => [client.estimateMeal(), secondClient.estimateMeal()]),
  );

  expect(countBy(responses, ({ status, body }) => String(body.code ?? status))).toEqual({
    200: 8,
    allowance_exhausted: 192,
  });
});
