import { range, sumBy } from 'es-toolkit';
import { UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import { getTimeAfterDays } from '../../test/builders';
import {
  buildPointsTransaction,
  buildSubscriptionTransaction,
  buildUnrelatedPack,
  createFakeAppStore,
} from '../../test/fake-app-store';
import { startAppStoreServer } from '../../test/store-servers';
import { setUpTestDatabase } from '../../test/test-database';

const databaseUrl = setUpTestDatabase();
const SUBSCRIPTION = buildSubscriptionTransaction();
const TRIAL = buildSubscriptionTransaction({
  offerType: 1,
  offerDiscountType: 'FREE_TRIAL',
  expiresDate: getTimeAfterDays(14),
});
const POINTS = buildPointsTransaction();

describe('a subscription', () => {
  it('starts a trial', async () => {
    const { submitTransaction } = await startAppStoreServer(databaseUrl);

    const { body } = await submitTransaction(TRIAL);

    expect(body).toMatchObject({
      status: 'recorded',
      entitlement: {
        plan: 'trial',
        productId: 'plus_monthly',
        expiresAt: getTimeAfterDays(14),
        willRenew: true,
        hasUsedTrial: true,
      },
      usage: { allowance: 50 },
    });
  });

  it('lapses at its expiry without a notification', async () => {
    const { server, client, submitTransaction } = await startAppStoreServer(databaseUrl);
    await submitTransaction(TRIAL);

    server.setNow(getTimeAfterDays(14));

    expect(await client.getEntitlement()).toEqual({
      plan: 'free',
      productId: 'plus_monthly',
      expiresAt: getTimeAfterDays(14),
      willRenew: false,
      isInGracePeriod: false,
      hasUsedTrial: true,
    });
  });

  it('counts against the sandbox spend limit when it is a sandbox purchase', async () => {
    const { client, submitTransaction } = await startAppStoreServer(databaseUrl, {
      providerCallsPerDay: { free: 9, paid: 9, sandbox: 0 },
    });

    await submitTransaction({ ...SUBSCRIPTION, environment: 'Sandbox' });

    expect((await client.estimateMeal()).body.code).toBe('daily_spend_exceeded');
  });
});

describe('a point pack', () => {
  it('credits its points times the quantity', async () => {
    const { submitTransaction } = await startAppStoreServer(databaseUrl);

    const { body } = await submitTransaction({ ...POINTS, quantity: 3 });

    expect(body).toMatchObject({ status: 'recorded', usage: { points: 150 } });
  });

  it('credits once when it is submitted concurrently', async () => {
    const { client, submitTransaction } = await startAppStoreServer(databaseUrl);

    await Promise.all(Array.from({ length: 15 }, () => submitTransaction(POINTS)));

    expect((await client.getUsage()).points).toBe(50);
  });

  it('credits once when several installations submit it concurrently', async () => {
    const { server, submitTransaction } = await startAppStoreServer(databaseUrl);
    const clients = await Promise.all(range(10).map(() => server.registerClient()));

    await Promise.all(clients.map((client) => submitTransaction(POINTS, client)));

    const usages = await Promise.all(clients.map((client) => client.getUsage()));
    expect(sumBy(usages, ({ points }) => points)).toBe(50);
  });

  it('adds up with concurrent packs that share no owner ID', async () => {
    const { client, submitTransaction } = await startAppStoreServer(databaseUrl);
    const packs = range(10).map((index) => buildUnrelatedPack(index));

    await Promise.all(packs.map((pack) => submitTransaction(pack)));

    expect((await client.getUsage()).points).toBe(500);
  });

  it('credits nothing when another installation replays it', async () => {
    const { server, submitTransaction } = await startAppStoreServer(databaseUrl);
    await submitTransaction(POINTS);

    const { body } = await submitTransaction(POINTS, await server.registerClient());

    expect(body).toMatchObject({ usage: { points: 0 } });
  });

  it('keeps its points years after Plus lapses', async () => {
    const { server, client, submitTransaction } = await startAppStoreServer(databaseUrl);
    await submitTransaction(SUBSCRIPTION);
    await submitTransaction(POINTS);

    server.setNow(getTimeAfterDays(3650));

    expect(await client.getUsage()).toMatchObject({ allowance: 5, points: 50 });
  });
});

describe('an invalid transaction credits nothing', () => {
  const INVALID_PURCHASE = { status: 422, body: { code: 'invalid_purchase' } };

  it.each([
    ["another app's", { bundleId: 'app.example.other' }],
    ['from the Xcode environment', { environment: 'Xcode' }],
    ['of a cheaper product than the request names', { productId: 'points_50' }],
    ['of an unknown product', { productId: 'constructor' }],
  ])('when it is %s', async (_description, overrides) => {
    const { appStore, client } = await startAppStoreServer(databaseUrl);
    const purchaseToken = await appStore.signPayload({ ...POINTS, productId: 'points_200', ...overrides });

    const response = await client.submitPurchase({
      store: 'appStore',
      productId: 'points_200',
      purchaseToken,
    });

    expect(response).toMatchObject(INVALID_PURCHASE);
    expect((await client.getUsage()).points).toBe(0);
  });

  it.each([
    ['signed under another root', async () => (await createFakeAppStore()).signPayload(POINTS)],
    ['unsigned', () => new UnsecuredJWT({ ...POINTS }).encode()],
    [
      'unsigned and marked as a local test',
      () => new UnsecuredJWT({ ...POINTS, environment: 'LocalTesting' }).encode(),
    ],
    ['not a JWS', () => 'receipt'],
  ])('when it is %s', async (_description, createToken) => {
    const { client } = await startAppStoreServer(databaseUrl);

    const response = await client.submitPurchase({
      store: 'appStore',
      productId: 'points_50',
      purchaseToken: await createToken(),
    });

    expect(response).toMatchObject(INVALID_PURCHASE);
  });

  it('when its payload was changed after signing', async () => {
    const { appStore, client } = await startAppStoreServer(databaseUrl);
    const [header, , signature] = (await appStore.signPayload(POINTS)).split('.');
    const payload = Buffer.from(JSON.stringify({ ...POINTS, quantity: 10 })).toString('base64url');

    const response = await client.submitPurchase({
      store: 'appStore',
      productId: 'points_50',
      purchaseToken: `${header}.${payload}.${signature}`,
    });

    expect(response).toMatchObject(INVALID_PURCHASE);
  });
});
