import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { getTimeAfterDays } from '../../test/builders';
import {
  buildPointsTransaction,
  buildSubscriptionTransaction,
  buildUnrelatedPack,
} from '../../test/fake-app-store';
import { startAppStoreServer } from '../../test/store-servers';
import { setUpTestDatabase } from '../../test/test-database';

const databaseUrl = setUpTestDatabase();
const SUBSCRIPTION = buildSubscriptionTransaction();
const SECOND_PACK = buildPointsTransaction({ transactionId: '201', originalTransactionId: '201' });

/** `client` has bought Plus and 50 points, and `newClient` is a fresh installation. */
async function setUpReinstall() {
  const context = await startAppStoreServer(databaseUrl);
  await context.submitTransaction(SUBSCRIPTION);
  await context.submitTransaction(buildPointsTransaction());
  return { ...context, newClient: await context.server.registerClient() };
}

it('restores Plus and points on a new installation', async () => {
  const { newClient, submitTransaction } = await setUpReinstall();

  const { body } = await submitTransaction(SUBSCRIPTION, newClient);

  expect(body).toMatchObject({ entitlement: { plan: 'plus' }, usage: { allowance: 50, points: 50 } });
});

it("does not reset the day's usage", async () => {
  const { client, newClient, submitTransaction } = await setUpReinstall();
  await client.estimateMeals(3);

  await submitTransaction(SUBSCRIPTION, newClient);

  expect((await newClient.getUsage()).used).toBe(3);
});

it('restores the unspent points through a lapsed subscription', async () => {
  const { server, client, newClient, submitTransaction } = await setUpReinstall();
  server.setNow(getTimeAfterDays(100));
  await client.estimateMeals(7);

  const { body } = await submitTransaction(SUBSCRIPTION, newClient);

  expect(body).toMatchObject({ entitlement: { plan: 'free' }, usage: { points: 48 } });
});

it('finds the account through a new point pack of the same Apple Account', async () => {
  const { newClient, submitTransaction } = await setUpReinstall();

  const { body } = await submitTransaction(SECOND_PACK, newClient);

  expect(body).toMatchObject({ entitlement: { plan: 'plus' }, usage: { points: 100 } });
});

it('keeps the balance that the new installation had before the restore', async () => {
  const { newClient, submitTransaction } = await setUpReinstall();
  await submitTransaction(buildUnrelatedPack(0), newClient);
  await newClient.estimateMeals(6);

  await submitTransaction(SUBSCRIPTION, newClient);

  expect((await newClient.getUsage()).points).toBe(99);
});

it('keeps the packs that are bought while the restore runs', async () => {
  const { client, newClient, submitTransaction } = await setUpReinstall();

  await Promise.all([
    submitTransaction(SUBSCRIPTION, newClient),
    ...range(10).flatMap((index) => [
      submitTransaction(buildUnrelatedPack(index), newClient),
      submitTransaction(buildUnrelatedPack(index + 10), client),
    ]),
  ]);

  expect((await newClient.getUsage()).points).toBe(1050);
});

it("keeps different buyers' accounts apart", async () => {
  const { newClient, submitTransaction } = await setUpReinstall();

  await submitTransaction(
    { ...SUBSCRIPTION, transactionId: '900', originalTransactionId: '900', appTransactionId: '901' },
    newClient,
  );

  expect((await newClient.getUsage()).points).toBe(0);
});

it.each([
  [9, 200],
  [10, 401],
])(
  'after %i further restores, answers the oldest installation with %i',
  async (restoreCount, expectedStatus) => {
    const { server, client, submitTransaction } = await setUpReinstall();
    server.setNow(getTimeAfterDays(1));

    await Promise.all(
      Array.from({ length: restoreCount }, async () =>
        submitTransaction(SUBSCRIPTION, await server.registerClient()),
      ),
    );

    expect((await client.estimateMeal()).status).toBe(expectedStatus);
  },
);
