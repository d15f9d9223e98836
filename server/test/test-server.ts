import { randomUUID } from 'node:crypto';
import type { AccountStatus } from '@calorie-balance/contracts/account';
import type { MealEstimateRequest } from '@calorie-balance/contracts/estimates';
import { API_PATHS } from '@calorie-balance/contracts/routes';
import { onTestFinished } from 'vitest';
import { createFakeDependencies } from '../dev/fake-dependencies';
import { buildServer } from '../src/build-server';
import { openDatabase } from '../src/database/database';
import type { ServerDependencies } from '../src/dependencies';
import { DEFAULT_LIMITS, type Limits } from '../src/limits/limits';
import { runMaintenance } from '../src/maintenance';
import { buildMealRequest, START_TIME } from './builders';

interface TestServerOptions extends Partial<Omit<ServerDependencies, 'limits'>> {
  limits?: Partial<Limits>;
  trustedProxies?: string;
}

interface TestResponse<Body = Record<string, unknown>> {
  status: number;
  body: Body;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export function createTestClient(serverUrl: string, token = '') {
  async function sendRequest<Body = Record<string, unknown>>(
    path: string,
    body?: object | string,
    { headers, signal }: { headers?: Record<string, string>; signal?: AbortSignal } = {},
  ): Promise<TestResponse<Body>> {
    const response = await fetch(serverUrl + path, {
      method: body === undefined ? 'GET' : 'POST',
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
      signal,
    });
    return { status: response.status, body: JSON.parse((await response.text()) || '{}') };
  }

  const estimateMeal = (request = buildMealRequest()) => sendRequest(API_PATHS.mealEstimate, request);
  const getAccountStatus = async () => (await sendRequest<AccountStatus>(API_PATHS.usage)).body;

  return {
    token,
    sendRequest,
    estimateMeal,
    async estimateMeals(requestCount: number, request?: MealEstimateRequest) {
      for (let index = 0; index < requestCount; index++) await estimateMeal(request);
    },
    submitPurchase: (request: object) => sendRequest(API_PATHS.purchases, request),
    getUsage: async () => (await getAccountStatus()).usage,
    getEntitlement: async () => (await getAccountStatus()).entitlement,
  };
}

/** Starts a server on a loopback port until the test ends. Its clock stays at `START_TIME` until set. */
export async function startTestServer(
  databaseUrl: string,
  { limits, trustedProxies, ...overrides }: TestServerOptions = {},
) {
  let now = START_TIME;
  const logLines: string[] = [];
  const database = openDatabase(databaseUrl);
  const dependencies = {
    ...createFakeDependencies(database),
    getNow: () => now,
    limits: { ...DEFAULT_LIMITS, ...limits },
    ...overrides,
  };
  const fastify = await buildServer(dependencies, {
    trustedProxies,
    logStream: { write: (line) => logLines.push(line) },
  });
  const url = await fastify.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(async () => {
    fastify.server.closeAllConnections();
    await fastify.close();
    await database.$client.end();
  });
  const { sendRequest } = createTestClient(url);

  return {
    url,
    fastify,
    database,
    sendRequest,
    getLogText: () => logLines.join(''),
    runMaintenance: () => runMaintenance(dependencies, fastify.log),
    getNow: () => now,
    setNow(time: number) {
      now = time;
    },
    async registerClient(timeZone = 'Asia/Tokyo') {
      const { body } = await sendRequest<{ token: string }>(API_PATHS.installations, {
        installationId: randomUUID(),
        timeZone,
      });
      return createTestClient(url, body.token);
    },
  };
}

export async function startServerWithClient(databaseUrl: string, options?: TestServerOptions) {
  const server = await startTestServer(databaseUrl, options);
  return { server, client: await server.registerClient() };
}
