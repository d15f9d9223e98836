import { API_PATHS } from '@calorie-balance/contracts/routes';
import { expect, it } from 'vitest';
import { fakeAskProvider } from '../../dev/fake-ask-provider';
import { fakeEstimateProvider } from '../../dev/fake-estimate-provider';
import {
  buildAskRequest,
  buildExerciseRequest,
  buildFakePurchase,
  buildMealRequest,
  getTimeAfterDays,
} from '../../test/builders';
import { setUpTestDatabase } from '../../test/test-database';
import { startServerWithClient } from '../../test/test-server';
import type { ServerDependencies } from '../dependencies';

// The fake provider returns two sources whenever it may search the web.
const databaseUrl = setUpTestDatabase();

async function setUpPlusClient(overrides: Partial<ServerDependencies> = {}) {
  const { server, client } = await startServerWithClient(databaseUrl, {
    ...overrides,
    limits: { webSearchesPerDay: 1 },
  });
  await client.submitPurchase(buildFakePurchase('plus_monthly', getTimeAfterDays(30)));
  return { server, client };
}

it('is unavailable on the free plan', async () => {
  const { client } = await startServerWithClient(databaseUrl);

  expect((await client.estimateMeal()).body.sources).toHaveLength(0);
});

it.each([
  [API_PATHS.mealEstimate, buildMealRequest()],
  [API_PATHS.ask, buildAskRequest()],
])('is available for %s with Plus', async (path, request) => {
  const { client } = await setUpPlusClient();

  expect((await client.sendRequest(path, request)).body.sources).toHaveLength(2);
});

it('answers without searching after the daily limit', async () => {
  const { client } = await setUpPlusClient();
  await client.estimateMeal();

  expect(await client.estimateMeal()).toMatchObject({ status: 200, body: { sources: [] } });
});

it('does not count a request that made no search', async () => {
  const { client } = await setUpPlusClient({
    askProvider: {
      answerQuestion: (request, context) =>
        fakeAskProvider.answerQuestion(request, { ...context, canSearchWeb: false }),
    },
  });
  await client.sendRequest(API_PATHS.ask, buildAskRequest());

  expect((await client.estimateMeal()).body.sources).toHaveLength(2);
});

it('does not count a failed request on a route without search', async () => {
  const { client } = await setUpPlusClient({
    estimateProvider: {
      ...fakeEstimateProvider,
      estimateExercise: () => Promise.reject(new Error('Provider failure')),
    },
  });
  await client.sendRequest(API_PATHS.exerciseEstimate, buildExerciseRequest());

  expect((await client.estimateMeal()).body.sources).toHaveLength(2);
});

it('is available again on the next day', async () => {
  const { server, client } = await setUpPlusClient();
  await client.estimateMeal();

  server.setNow(getTimeAfterDays(1));

  expect((await client.estimateMeal()).body.sources).toHaveLength(2);
});
