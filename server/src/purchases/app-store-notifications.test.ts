import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { getTimeAfterDays } from '../../test/builders';
import {
  buildPointsTransaction,
  buildSubscriptionTransaction,
  buildUnrelatedPack,
  createFakeAppStore,
  type Notification,
} from '../../test/fake-app-store';
import { startAppStoreServer } from '../../test/store-servers';
import { setUpTestDatabase } from '../../test/test-database';
import { NOTIFICATION_PATHS } from './notification-routes';

const databaseUrl = setUpTestDatabase();

const TRIAL = buildSubscriptionTransaction({
  offerDiscountType: 'FREE_TRIAL',
  expiresDate: getTimeAfterDays(14),
});
const RENEWAL = buildSubscriptionTransaction({
  transactionId: '101',
  purchaseDate: getTimeAfterDays(14),
  expiresDate: getTimeAfterDays(44),
});
const POINTS = buildPointsTransaction();

function buildNotification(
  notificationType: string,
  day: number,
  transaction: Notification['transaction'],
  renewalInfo?: Notification['renewalInfo'],
): Notification {
  return { notificationType, signedDate: getTimeAfterDays(day), transaction, renewalInfo };
}

const SUBSCRIBED = buildNotification('SUBSCRIBED', 0, TRIAL, { autoRenewStatus: 1 });
const RENEWED = buildNotification('DID_RENEW', 14, RENEWAL, { autoRenewStatus: 1 });
const CANCELLED = buildNotification('DID_CHANGE_RENEWAL_STATUS', 15, RENEWAL, { autoRenewStatus: 0 });
const REFUNDED = buildNotification('REFUND', 16, { ...RENEWAL, revocationDate: getTimeAfterDays(16) });
const RENEWAL_FAILED = buildNotification('DID_FAIL_TO_RENEW', 44, RENEWAL, {
  autoRenewStatus: 1,
  gracePeriodExpiresDate: getTimeAfterDays(60),
});
const EXPIRED = buildNotification('EXPIRED', 46, RENEWAL, { autoRenewStatus: 0 });
const POINTS_REFUNDED = buildNotification('REFUND', 1, { ...POINTS, revocationDate: getTimeAfterDays(1) });

async function getEntitlementAfter(notifications: Notification[], day: number) {
  const { server, client, submitTransaction, sendNotifications } = await startAppStoreServer(databaseUrl);
  await submitTransaction(TRIAL);
  server.setNow(getTimeAfterDays(day));
  await sendNotifications(notifications);
  return client.getEntitlement();
}

describe('subscription notifications', () => {
  it('turn a trial into Plus on renewal', async () => {
    expect(await getEntitlementAfter([RENEWED], 20)).toMatchObject({
      plan: 'plus',
      expiresAt: getTimeAfterDays(44),
      willRenew: true,
      hasUsedTrial: true,
    });
  });

  it('keep Plus during the grace period', async () => {
    expect(await getEntitlementAfter([RENEWAL_FAILED], 50)).toMatchObject({
      plan: 'plus',
      expiresAt: getTimeAfterDays(60),
      isInGracePeriod: true,
    });
  });

  it('end Plus with the grace period', async () => {
    expect(await getEntitlementAfter([RENEWAL_FAILED], 60)).toMatchObject({
      plan: 'free',
      isInGracePeriod: false,
    });
  });

  it('end Plus on expiry, even if the grace notification arrives later', async () => {
    expect(await getEntitlementAfter([EXPIRED, RENEWAL_FAILED], 50)).toMatchObject({
      plan: 'free',
      expiresAt: getTimeAfterDays(44),
    });
  });

  it('keep Plus when an earlier period is refunded', async () => {
    const earlierRefund = buildNotification('REFUND', 16, { ...TRIAL, revocationDate: getTimeAfterDays(16) });

    expect((await getEntitlementAfter([RENEWED, earlierRefund], 20)).plan).toBe('plus');
  });

  it('keep a cancellation when the app submits the transaction again', async () => {
    const { submitTransaction, sendNotifications } = await startAppStoreServer(databaseUrl);
    await sendNotifications([CANCELLED]);

    const { body } = await submitTransaction({ ...RENEWAL, signedDate: getTimeAfterDays(20) });

    expect(body.entitlement).toMatchObject({ plan: 'plus', willRenew: false });
  });

  it('apply when they arrive before the app submits any transaction', async () => {
    const { submitTransaction, sendNotifications } = await startAppStoreServer(databaseUrl);
    await sendNotifications([RENEWED]);

    expect((await submitTransaction(TRIAL)).body.entitlement).toMatchObject({
      expiresAt: getTimeAfterDays(44),
    });
  });
});

describe.each([
  ['cancellation', CANCELLED, { plan: 'plus', willRenew: false, expiresAt: getTimeAfterDays(44) }],
  ['refund', REFUNDED, { plan: 'free', willRenew: false, expiresAt: getTimeAfterDays(16) }],
])('a %s', (_description, latest, expectedEntitlement) => {
  it.each([
    [SUBSCRIBED, RENEWED, latest],
    [SUBSCRIBED, latest, RENEWED],
    [RENEWED, SUBSCRIBED, latest],
    [RENEWED, latest, SUBSCRIBED],
    [latest, SUBSCRIBED, RENEWED],
    [latest, RENEWED, SUBSCRIBED],
  ])('applies when permutation %# of the notifications arrives twice', async (...notifications) => {
    expect(await getEntitlementAfter([...notifications, ...notifications], 20)).toMatchObject(
      expectedEntitlement,
    );
  });
});

describe('point notifications', () => {
  const REFUND_REVERSED = buildNotification('REFUND_REVERSED', 2, POINTS);
  const PARTLY_REFUNDED = buildNotification('REFUND', 1, {
    ...POINTS,
    revocationDate: getTimeAfterDays(1),
    revocationPercentage: 40_000,
  });

  it.each([
    ['the charge', 50, [buildNotification('ONE_TIME_CHARGE', 0, POINTS)]],
    ['a refund', 0, [POINTS_REFUNDED]],
    ['a 40% refund that arrives twice', 30, [PARTLY_REFUNDED, PARTLY_REFUNDED]],
    ['a reversed refund', 50, [POINTS_REFUNDED, REFUND_REVERSED]],
    ['a reversal that arrives before its refund', 50, [REFUND_REVERSED, POINTS_REFUNDED]],
  ])(
    'after %s, let the original transaction credit %i points',
    async (_description, expectedPoints, notifications) => {
      const { client, submitTransaction, sendNotifications } = await startAppStoreServer(databaseUrl);
      await sendNotifications(notifications);

      await submitTransaction(POINTS);

      expect((await client.getUsage()).points).toBe(expectedPoints);
    },
  );

  it('apply concurrent refunds of packs that share no owner ID', async () => {
    const { client, submitTransaction, sendNotifications } = await startAppStoreServer(databaseUrl);
    const packs = range(10).map(buildUnrelatedPack);
    await Promise.all(packs.map((pack) => submitTransaction(pack)));
    const refunds = packs.map((pack) =>
      buildNotification('REFUND', 1, { ...pack, revocationDate: getTimeAfterDays(1) }),
    );

    await Promise.all(refunds.map((refund) => sendNotifications([refund])));

    expect((await client.getUsage()).points).toBe(0);
  });

  it('deduct refunded points that were spent from the next pack', async () => {
    const { client, submitTransaction, sendNotifications } = await startAppStoreServer(databaseUrl);
    await submitTransaction(POINTS);
    await client.estimateMeals(7);
    await sendNotifications([POINTS_REFUNDED]);

    await submitTransaction({ ...POINTS, transactionId: '201', originalTransactionId: '201' });

    expect((await client.getUsage()).points).toBe(48);
  });
});

describe('authentication', () => {
  const { production: PRODUCTION_PATH, sandbox: SANDBOX_PATH } = NOTIFICATION_PATHS.appStore;
  const SANDBOX_RENEWED = { ...RENEWED, transaction: { ...RENEWAL, environment: 'Sandbox' } };

  it.each([
    ['a test notification', PRODUCTION_PATH, 204, buildNotification('TEST', 0, undefined)],
    ['a sandbox notification', SANDBOX_PATH, 204, SANDBOX_RENEWED],
    ['a sandbox notification', PRODUCTION_PATH, 401, SANDBOX_RENEWED],
  ])('answers %s at %s with %i', async (_description, path, expectedStatus, notification) => {
    const { appStore, server } = await startAppStoreServer(databaseUrl);

    expect((await server.sendRequest(path, await appStore.signNotification(notification))).status).toBe(
      expectedStatus,
    );
  });

  it('rejects a notification that is signed under another root', async () => {
    const { server } = await startAppStoreServer(databaseUrl);
    const body = await (await createFakeAppStore()).signNotification(RENEWED);

    expect((await server.sendRequest(PRODUCTION_PATH, body)).status).toBe(401);
  });

  it('rejects a valid notification whose transaction is signed under another root', async () => {
    const { appStore, server } = await startAppStoreServer(databaseUrl);
    const body = await appStore.signNotification(RENEWED, (await createFakeAppStore()).signPayload);

    expect((await server.sendRequest(PRODUCTION_PATH, body)).status).toBe(401);
  });
});
