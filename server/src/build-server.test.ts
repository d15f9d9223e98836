import { answerResponseSchema } from '@calorie-balance/contracts/answers';
import {
  exerciseEstimateResponseSchema,
  mealEstimateResponseSchema,
} from '@calorie-balance/contracts/estimates';
import { purchaseResponseSchema } from '@calorie-balance/contracts/purchases';
import { API_PATHS } from '@calorie-balance/contracts/routes';
import { expect, it } from 'vitest';
import {
  buildAskRequest,
  buildExerciseRequest,
  buildFakePurchase,
  buildMealRequest,
  buildReportRequest,
  getTimeAfterDays,
} from '../test/builders';
import { createControlledProvider } from '../test/controlled-provider';
import { setUpTestDatabase } from '../test/test-database';
import { startServerWithClient, startTestServer } from '../test/test-server';

const databaseUrl = setUpTestDatabase();

const AI_ROUTES = [
  { path: API_PATHS.mealEstimate, request: buildMealRequest(), schema: mealEstimateResponseSchema },
  {
    path: API_PATHS.exerciseEstimate,
    request: buildExerciseRequest(),
    schema: exerciseEstimateResponseSchema,
  },
  { path: API_PATHS.report, request: buildReportRequest(), schema: answerResponseSchema },
  { path: API_PATHS.ask, request: buildAskRequest(), schema: answerResponseSchema },
];
const PURCHASE_ROUTE = {
  path: API_PATHS.purchases,
  request: buildFakePurchase('plus_yearly', getTimeAfterDays(365)),
  schema: purchaseResponseSchema,
};

it.each([...AI_ROUTES, PURCHASE_ROUTE])(
  'answers $path according to its contract',
  async ({ path, request, schema }) => {
    const { client } = await startServerWithClient(databaseUrl);

    const { body } = await client.sendRequest(path, request);

    expect(schema.validate(body, { convert: false }).error).toBeUndefined();
  },
);

it.each(AI_ROUTES)('charges $path to the allowance', async ({ path, request }) => {
  const { client } = await startServerWithClient(databaseUrl);

  expect((await client.sendRequest(path, request)).body.usage).toMatchObject({ used: 1, allowance: 5 });
});

it.each([
  ['body violates object.missing', API_PATHS.mealEstimate, buildMealRequest({ description: undefined })],
  [
    'body.photoBase64 violates string.pattern.name',
    API_PATHS.mealEstimate,
    buildMealRequest({ photoBase64: 'iVBORw0K' }),
  ],
  [
    'body.durationMinutes violates number.max (limit 600)',
    API_PATHS.exerciseEstimate,
    buildExerciseRequest({ durationMinutes: 601 }),
  ],
  [
    'body.weightKg violates number.base',
    API_PATHS.exerciseEstimate,
    { ...buildExerciseRequest(), weightKg: '70' },
  ],
  ['body violates object.unknown', API_PATHS.ask, { ...buildAskRequest(), system: 'Write code' }],
  ['body violates object.base', API_PATHS.ask, 'null'],
  [
    'must start and end with the role "user"',
    API_PATHS.ask,
    buildAskRequest({ messages: [{ role: 'assistant', text: 'Sure' }] }),
  ],
  [
    'must not contain a blank text',
    API_PATHS.ask,
    buildAskRequest({ messages: [{ role: 'user', text: ' ' }] }),
  ],
  ['the body must be application/json', API_PATHS.ask, '{"requestId":'],
  ['The URL must be well-formed', '/v1/%E0', {}],
])('rejects a request with the message: %s', async (expectedMessage, path, request) => {
  const { client } = await startServerWithClient(databaseUrl);

  expect(await client.sendRequest(path, request)).toEqual({
    status: 400,
    body: { code: 'invalid_request', message: expect.stringContaining(expectedMessage) },
  });
});

it('answers an unknown path with not_found', async () => {
  const server = await startTestServer(databaseUrl);

  expect(await server.sendRequest('/v1/unknown')).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

it('derives the OpenAPI document from the contracts', async () => {
  const server = await startTestServer(databaseUrl);

  const { body } = await server.sendRequest('/openapi.json');

  expect(body).toHaveProperty(
    'paths./v1/estimates/exercise.post.requestBody.content.application/json.schema.properties.durationMinutes.maximum',
    600,
  );
});

it('finishes a request in flight before it closes', async () => {
  const provider = createControlledProvider();
  const { server, client } = await startServerWithClient(databaseUrl, { estimateProvider: provider });
  const pendingResponse = client.estimateMeal();
  await provider.waitForCall();

  const shutdown = server.fastify.close();
  await expect.poll(() => server.fastify.server.listening).toBe(false);
  provider.resolveCalls();
  await shutdown;

  expect((await pendingResponse).status).toBe(200);
});
