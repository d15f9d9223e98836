import { API_PATHS } from '@calorie-balance/contracts/routes';
import { describe, expect, it } from 'vitest';
import {
  buildAskRequest,
  buildExerciseRequest,
  buildMealRequest,
  buildReportRequest,
  buildSummary,
} from '../test/builders';
import { createFailingProvider } from '../test/controlled-provider';
import { buildErrorResponse, startFakeAiApi, type ScriptedResponse } from '../test/fake-ai-api';
import { createLoopbackProviders } from '../test/loopback-providers';
import { buildOpenAiResponse } from '../test/provider-responses';
import { dumpTables, setUpTestDatabase } from '../test/test-database';
import { startServerWithClient } from '../test/test-server';

const databaseUrl = setUpTestDatabase();

const USER_TEXT = 'PrivateText';
const USER_WEIGHT_KG = 71.2345678;
const USER_DATA_PATTERN = /PrivateText|71\.2345678/;
const USER_SUMMARY = buildSummary([{ date: '2026-05-31', weightKg: USER_WEIGHT_KG }]);
const MEAL_REQUEST = buildMealRequest({
  description: USER_TEXT,
  comments: [USER_TEXT],
  photoBase64: `/9j/${USER_TEXT}`,
});

async function startWithRealAdapters(response: ScriptedResponse) {
  const { url } = await startFakeAiApi([response]);
  return startServerWithClient(databaseUrl, createLoopbackProviders(url));
}

describe.each([
  [API_PATHS.mealEstimate, MEAL_REQUEST],
  [API_PATHS.exerciseEstimate, buildExerciseRequest({ name: USER_TEXT, weightKg: USER_WEIGHT_KG })],
  [API_PATHS.report, buildReportRequest(USER_SUMMARY)],
  [API_PATHS.ask, buildAskRequest({ summary: USER_SUMMARY, messages: [{ role: 'user', text: USER_TEXT }] })],
])('%s', (path, request) => {
  it('stores no user data', async () => {
    const { server, client } = await startServerWithClient(databaseUrl);

    await client.sendRequest(path, request);

    const tableText = await dumpTables(server.database);
    expect(tableText).toContain('"status":"charged"');
    expect(tableText).not.toMatch(USER_DATA_PATTERN);
  });

  it('logs a success without user data', async () => {
    const { server, client } = await startServerWithClient(databaseUrl);

    await client.sendRequest(path, request);

    expect(server.getLogText()).toContain(`"route":"${path}"`);
    expect(server.getLogText()).not.toMatch(USER_DATA_PATTERN);
  });

  it('logs a provider error without the user data that it quotes', async () => {
    const { server, client } = await startWithRealAdapters(buildErrorResponse(400, JSON.stringify(request)));

    await client.sendRequest(path, request);

    expect(server.getLogText()).toContain('"type":"BadRequestError"');
    expect(server.getLogText()).not.toMatch(USER_DATA_PATTERN);
  });
});

it.each([
  ['an invalid value', API_PATHS.mealEstimate, buildMealRequest({ photoBase64: USER_TEXT })],
  ['an unknown key', API_PATHS.mealEstimate, { ...MEAL_REQUEST, [USER_TEXT]: 1 }],
  ['invalid JSON', API_PATHS.mealEstimate, USER_TEXT],
  ['an unknown path', `/${USER_TEXT}`, {}],
  ['a malformed path', `/${USER_TEXT}%E0`, {}],
  ['a query string', `${API_PATHS.ask}?text=${USER_TEXT}`, {}],
  [
    'a rejected purchase token',
    API_PATHS.purchases,
    { store: 'appStore', productId: 'points_50', purchaseToken: USER_TEXT },
  ],
])('neither logs nor echoes %s', async (_description, path, request) => {
  const { server, client } = await startServerWithClient(databaseUrl);

  const { body } = await client.sendRequest(path, request);

  expect(server.getLogText()).toContain(`"code":"${body.code}"`);
  expect(server.getLogText() + JSON.stringify(body)).not.toMatch(USER_DATA_PATTERN);
});

it('logs invalid model output without its text', async () => {
  const { server, client } = await startWithRealAdapters(buildOpenAiResponse(USER_TEXT));

  await client.estimateMeal(MEAL_REQUEST);

  expect(server.getLogText()).toContain('"type":"SyntaxError"');
  expect(server.getLogText()).not.toMatch(USER_DATA_PATTERN);
});

it('logs the stack of an unexpected error without its message', async () => {
  const error = new TypeError(`${USER_TEXT}\n    at ${USER_TEXT}`);
  const { server, client } = await startServerWithClient(databaseUrl, {
    estimateProvider: createFailingProvider(error),
  });

  await client.estimateMeal();

  expect(server.getLogText()).toContain('privacy.test.ts');
  expect(server.getLogText()).not.toMatch(USER_DATA_PATTERN);
});

it('does not log the bearer token', async () => {
  const { server, client } = await startServerWithClient(databaseUrl);

  await client.estimateMeal();

  expect(server.getLogText()).not.toContain(client.token);
});
