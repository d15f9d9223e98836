import { API_PATHS } from '@calorie-balance/contracts/routes';
import { expect, it } from 'vitest';
import { buildExerciseRequest, buildFakePurchase, getTimeAfterDays } from '../../test/builders';
import { setUpTestDatabase } from '../../test/test-database';
import { startServerWithClient } from '../../test/test-server';

// The fake provider returns two sources whenever it may search the web.
const databaseUrl = setUpTestDatabase();

async function setUpPlusClient() {
  const { server, client } = await startServerWithClient(databaseUrl, { limits: { webSearchesPerDay: 1 } });
  await client.submitPurchase(buildFakePurchase('plus_monthly', getTimeAfterDays(30)));
  return { server, client };
}

it('is unavailable on the free plan', async () => {
  const { client } = await startServerWithClient(databaseUrl);

  expect((await client.estimateMeal()).body.sources).toHaveLength(0);
});

it('is available with Plus', async () => {
  const { client } = await setUpPlusClient();

  expect((await client.estimateMeal()).body.sources).toHaveLength(2);
});

it('answers without searching after the daily limit', async () => {
  const { client } = await setUpPlusClient();
  await client.estimateMeal();

  expect(await client.estimateMeal()).toMatchObject({ status: 200, body: { sources: [] } });
});

it('does not count a request that made no search', async () => {
  const { client } = await setUpPlusClient();
  await client.sendRequest(API_PATHS.exerciseEstimate, buildExerciseRequest());

  expect((await client.estimateMeal()).body.sources).toHaveLength(2);
});

it('is available again on the next day', async () => {
  const { server, client } = await setUpPlusClient();
  await client.estimateMeal();

  server.setNow(getTimeAfterDays(1));

  expect((await client.estimateMeal()).body.sources).toHaveLength(2);
});
