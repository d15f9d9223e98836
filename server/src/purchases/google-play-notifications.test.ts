import { generateKeyPair } from 'jose';
import { describe, expect, it } from 'vitest';
import { getTimeAfterDays } from '../../test/builders';
import { buildPlayProduct, buildPlaySubscription, buildPubSubBody } from '../../test/google-play-builders';
import { startGooglePlayServer } from '../../test/store-servers';
import { setUpTestDatabase } from '../../test/test-database';
import { NOTIFICATION_PATHS } from './notification-routes';

const databaseUrl = setUpTestDatabase();

// Type 4 announces a new purchase. The tests send it for every state, as a late delivery would.
const SUBSCRIPTION_EVENT = {
  subscriptionNotification: { notificationType: 4, purchaseToken: 'subscription-token' },
};
const POINTS_EVENT = { oneTimeProductNotification: { notificationType: 1, purchaseToken: 'points-token' } };

function buildVoidedEvent(refundType: number) {
  return { voidedPurchaseNotification: { purchaseToken: 'points-token', productType: 2, refundType } };
}

describe('a subscription notification', () => {
  it.each([
    ['renewal', 'ACTIVE', 44, { plan: 'plus', willRenew: true, hasUsedTrial: true }],
    ['cancellation', 'CANCELED', 44, { plan: 'plus', willRenew: false }],
    ['grace period', 'IN_GRACE_PERIOD', 21, { plan: 'plus', isInGracePeriod: true }],
    ['hold', 'ON_HOLD', 14, { plan: 'free' }],
    ['lapse', 'EXPIRED', 14, { plan: 'free', hasUsedTrial: true }],
  ])(
    'applies a %s, however often it arrives',
    async (_description, state, expiryDay, expectedEntitlement) => {
      const { googlePlay, server, client, buySubscription, sendNotification } =
        await startGooglePlayServer(databaseUrl);
      await buySubscription(buildPlaySubscription({ isTrial: true, expiryDay: 14 }));
      server.setNow(getTimeAfterDays(15));
      googlePlay.purchasesByToken.set('subscription-token', buildPlaySubscription({ state, expiryDay }));

      await Promise.all([sendNotification(SUBSCRIPTION_EVENT), sendNotification(SUBSCRIPTION_EVENT)]);

      expect(await client.getEntitlement()).toMatchObject({
        ...expectedEntitlement,
        expiresAt: getTimeAfterDays(expiryDay),
      });
    },
  );

  it('ends Plus when a refund revokes it', async () => {
    const { googlePlay, client, buySubscription, sendNotification } =
      await startGooglePlayServer(databaseUrl);
    await buySubscription();
    googlePlay.purchasesByToken.set('subscription-token', buildPlaySubscription({ state: 'EXPIRED' }));

    await sendNotification({
      voidedPurchaseNotification: { purchaseToken: 'subscription-token', productType: 1, refundType: 1 },
    });

    expect((await client.getEntitlement()).plan).toBe('free');
  });

  it('replaces the entitlement of a linked purchase token', async () => {
    const { googlePlay, client, buySubscription, sendNotification } =
      await startGooglePlayServer(databaseUrl);
    await buySubscription(buildPlaySubscription({ productId: 'plus_yearly', expiryDay: 365 }));
    googlePlay.purchasesByToken.set('new-token', {
      ...buildPlaySubscription({ startDay: 1, expiryDay: 31 }),
      linkedPurchaseToken: 'subscription-token',
    });

    await sendNotification({ subscriptionNotification: { notificationType: 4, purchaseToken: 'new-token' } });

    expect(await client.getEntitlement()).toMatchObject({
      productId: 'plus_monthly',
      expiresAt: getTimeAfterDays(31),
    });
  });
});

describe('a point notification', () => {
  it('removes refunded points', async () => {
    const { client, buyPoints, sendNotification } = await startGooglePlayServer(databaseUrl);
    await buyPoints();

    await sendNotification(buildVoidedEvent(1));

    expect((await client.getUsage()).points).toBe(0);
  });

  it('removes refunded points whose purchase Google Play no longer returns', async () => {
    const { googlePlay, client, buyPoints, sendNotification } = await startGooglePlayServer(databaseUrl);
    await buyPoints();
    googlePlay.purchasesByToken.delete('points-token');

    await sendNotification(buildVoidedEvent(1));

    expect((await client.getUsage()).points).toBe(0);
  });

  it('removes only the refunded quantity', async () => {
    const { googlePlay, client, buyPoints, sendNotification } = await startGooglePlayServer(databaseUrl);
    await buyPoints(buildPlayProduct({ quantity: 3 }));
    googlePlay.purchasesByToken.set('points-token', buildPlayProduct({ quantity: 3, refundedQuantity: 1 }));

    await sendNotification(buildVoidedEvent(2));

    expect((await client.getUsage()).points).toBe(100);
  });

  it.each([
    ['purchase', 50, POINTS_EVENT],
    ['refund', 0, buildVoidedEvent(1)],
  ])('of a %s lets a later submission credit %i points', async (_description, expectedPoints, event) => {
    const { googlePlay, client, buyPoints, sendNotification } = await startGooglePlayServer(databaseUrl);
    googlePlay.purchasesByToken.set('points-token', buildPlayProduct());
    await sendNotification(event);

    await buyPoints();

    expect((await client.getUsage()).points).toBe(expectedPoints);
  });

  it('does not acknowledge a purchase that no installation has claimed', async () => {
    const { googlePlay, sendNotification } = await startGooglePlayServer(databaseUrl);
    googlePlay.purchasesByToken.set('points-token', buildPlayProduct());

    await sendNotification(POINTS_EVENT);

    expect(googlePlay.acknowledgedTokens).toEqual([]);
  });
});

describe('delivery', () => {
  it.each([
    ['a test notification', 204, { testNotification: { version: '1.0' } }],
    ["another app's notification", 204, { ...SUBSCRIPTION_EVENT, packageName: 'app.example.other' }],
    ['a malformed notification', 400, { subscriptionNotification: {} }],
    ['a notification that Pub/Sub must resend', 502, SUBSCRIPTION_EVENT],
  ])('during a Google Play outage answers %s with %i', async (_description, expectedStatus, event) => {
    const { googlePlay, sendNotification } = await startGooglePlayServer(databaseUrl);
    googlePlay.failingMethods.add('GET');

    expect((await sendNotification(event)).status).toBe(expectedStatus);
  });

  it("makes Pub/Sub resend a notification while the server's credentials are revoked", async () => {
    const { googlePlay, sendNotification } = await startGooglePlayServer(databaseUrl);
    googlePlay.revokeCredentials();

    expect((await sendNotification(SUBSCRIPTION_EVENT)).status).toBe(502);
  });
});

describe('authentication', () => {
  it.each([
    { aud: 'https://other.example' },
    { email: 'other@project.example' },
    { email_verified: false },
    { iss: 'https://issuer.example' },
  ])('rejects an ID token with %j', async (claims) => {
    const { googlePlay, sendNotification } = await startGooglePlayServer(databaseUrl);

    expect((await sendNotification(POINTS_EVENT, await googlePlay.signIdToken(claims))).status).toBe(401);
  });

  it('rejects an ID token that is signed with another key', async () => {
    const { googlePlay, sendNotification } = await startGooglePlayServer(databaseUrl);
    const idToken = await googlePlay.signIdToken({}, (await generateKeyPair('RS256')).privateKey);

    expect((await sendNotification(POINTS_EVENT, idToken)).status).toBe(401);
  });

  it('rejects a request without an ID token', async () => {
    const { server } = await startGooglePlayServer(databaseUrl);

    expect(
      (await server.sendRequest(NOTIFICATION_PATHS.googlePlay, buildPubSubBody(POINTS_EVENT))).status,
    ).toBe(401);
  });
});
