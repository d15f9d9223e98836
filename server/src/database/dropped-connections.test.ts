import { describe, expect, it } from 'vitest';
import { executeStatement } from '../../dev/local-database';
import { buildFakePurchase, START_TIME } from '../../test/builders';
import { createControlledProvider } from '../../test/controlled-provider';
import { startDatabaseProxy } from '../../test/database-proxy';
import { setUpTestDatabase } from '../../test/test-database';
import { startServerWithClient } from '../../test/test-server';
import { runTransaction } from './database';

const databaseUrl = setUpTestDatabase();

it('serves requests after PostgreSQL terminates its idle connections', async () => {
  const { server, client } = await startServerWithClient(databaseUrl);

  await executeStatement(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()",
    databaseUrl,
  );
  await expect.poll(() => server.database.$client.totalCount).toBe(0);

  expect((await client.estimateMeal()).status).toBe(200);
});

it('records purchases after a connection is terminated inside a transaction', async () => {
  const { server, client } = await startServerWithClient(databaseUrl);

  await Promise.allSettled([
    runTransaction(server.database, (transaction) =>
      transaction.execute('SELECT pg_terminate_backend(pg_backend_pid())'),
    ),
  ]);

  expect((await client.submitPurchase(buildFakePurchase('points_50', null))).status).toBe(200);
});

describe('during an outage', () => {
  it.each([
    ['/health', 200, { status: 'ok' }],
    ['/ready', 503, { code: 'database_unavailable' }],
    ['/v1/usage', 503, { code: 'database_unavailable' }],
  ])('answers %s with %i', async (path, status, body) => {
    const proxy = await startDatabaseProxy(databaseUrl);
    const { client } = await startServerWithClient(proxy.databaseUrl);

    proxy.startOutage();

    expect(await client.sendRequest(path)).toMatchObject({ status, body });
  });

  it('frees the pool slot of a connection on which BEGIN fails', async () => {
    const proxy = await startDatabaseProxy(databaseUrl);
    const { server } = await startServerWithClient(proxy.databaseUrl);

    proxy.startOutage();
    await Promise.allSettled([
      runTransaction(server.database, (transaction) => transaction.execute('SELECT 1')),
    ]);

    expect(server.database.$client.totalCount).toBe(0);
  });
});

describe('after an outage', () => {
  it('is ready again', async () => {
    const proxy = await startDatabaseProxy(databaseUrl);
    const { server } = await startServerWithClient(proxy.databaseUrl);
    proxy.startOutage();
    await server.runMaintenance();

    proxy.endOutage();

    expect(await server.sendRequest('/ready')).toEqual({ status: 200, body: { status: 'ok' } });
  });

  it('returns the allowance of the request that it interrupted', async () => {
    const proxy = await startDatabaseProxy(databaseUrl);
    const provider = createControlledProvider();
    const { server, client } = await startServerWithClient(proxy.databaseUrl, { estimateProvider: provider });
    const pendingResponse = client.estimateMeal();
    await provider.waitForCall();
    proxy.startOutage();
    provider.resolveCalls();
    const response = await pendingResponse;
    proxy.endOutage();

    server.setNow(START_TIME + 60_000);
    await server.runMaintenance();

    expect(response.body.code).toBe('database_unavailable');
    expect((await client.getUsage()).used).toBe(0);
  });
});
