import { describe, expect, it } from 'vitest';
import { getTimeAfterDays } from '../../test/builders';
import { buildPlayProduct, buildPlayRequest, buildPlaySubscription } from '../../test/google-play-builders';
import { startGooglePlayServer } from '../../test/store-servers';
import { setUpTestDatabase } from '../../test/test-database';

const databaseUrl = setUpTestDatabase();

describe('a subscription', () => {
  it.each([
    [
      'a trial',
      { isTrial: true, expiryDay: 14 },
      { status: 'recorded', entitlement: { plan: 'trial', expiresAt: getTimeAfterDays(14) } },
    ],
    ['a paid period', {}, { status: 'recorded', entitlement: { plan: 'plus', willRenew: true } }],
    [
      'nothing for a pending payment',
      { state: 'PENDING' },
      { status: 'pending', entitlement: { plan: 'free' } },
    ],
  ])('grants %s', async (_description, options, expectedBody) => {
    const { buySubscription } = await startGooglePlayServer(databaseUrl);

    expect((await buySubscription(buildPlaySubscription(options))).body).toMatchObject(expectedBody);
  });

  it('restores Plus and points on a new installation', async () => {
    const { server, buySubscription, buyPoints } = await startGooglePlayServer(databaseUrl);
    await buySubscription();
    await buyPoints();
    const newClient = await server.registerClient();

    const { body } = await newClient.submitPurchase(buildPlayRequest('plus_monthly', 'subscription-token'));

    expect(body).toMatchObject({ entitlement: { plan: 'plus' }, usage: { points: 50 } });
  });

  it.each([
    { linkedPurchaseToken: 'subscription-token' },
    { outOfAppPurchaseContext: { expiredPurchaseToken: 'subscription-token' } },
  ])('restores points through %j', async (link) => {
    const { googlePlay, server, buySubscription, buyPoints } = await startGooglePlayServer(databaseUrl);
    await buySubscription();
    await buyPoints();
    googlePlay.purchasesByToken.set('new-token', { ...buildPlaySubscription({ startDay: 1 }), ...link });
    const newClient = await server.registerClient();

    await newClient.submitPurchase(buildPlayRequest('plus_monthly', 'new-token'));

    expect((await newClient.getUsage()).points).toBe(50);
  });
});

describe('a point pack', () => {
  it.each([
    [{}, 'recorded', 50],
    [{ quantity: 3 }, 'recorded', 150],
    [{ purchaseState: 'PENDING' }, 'pending', 0],
    [{ purchaseState: 'CANCELLED' }, 'recorded', 0],
  ])('with %j is %s and credits %i points', async (options, status, points) => {
    const { buyPoints } = await startGooglePlayServer(databaseUrl);

    expect((await buyPoints(buildPlayProduct(options))).body).toMatchObject({ status, usage: { points } });
  });

  it('credits once when it is replayed', async () => {
    const { client, buyPoints } = await startGooglePlayServer(databaseUrl);
    await buyPoints();

    await buyPoints();

    expect((await client.getUsage()).points).toBe(50);
  });

  it.each(['points-token?copy', 'points-token#copy', './points-token', 'points%2Dtoken'])(
    'credits once when it is replayed as %s',
    async (purchaseToken) => {
      const { client, buyPoints } = await startGooglePlayServer(databaseUrl);
      await buyPoints();

      await client.submitPurchase(buildPlayRequest('points_50', purchaseToken));

      expect((await client.getUsage()).points).toBe(50);
    },
  );

  it('credits the product that Google Play reports, not the one that the request names', async () => {
    const { googlePlay, client } = await startGooglePlayServer(databaseUrl);
    googlePlay.purchasesByToken.set('points-token', buildPlayProduct({ productId: 'points_50' }));

    await client.submitPurchase(buildPlayRequest('points_200', 'points-token'));

    expect((await client.getUsage()).points).toBe(50);
  });
});

describe('verification', () => {
  it.each(['plus_monthly', 'points_50'])(
    'rejects a token of %s that Google Play does not know for this app',
    async (productId) => {
      const { client } = await startGooglePlayServer(databaseUrl);

      const response = await client.submitPurchase(buildPlayRequest(productId, 'unknown-token'));

      expect(response).toMatchObject({ status: 422, body: { code: 'invalid_purchase' } });
    },
  );

  it('reports an outage as store_unavailable', async () => {
    const { googlePlay, buyPoints } = await startGooglePlayServer(databaseUrl);
    googlePlay.failingMethods.add('GET');

    expect(await buyPoints()).toMatchObject({ status: 502, body: { code: 'store_unavailable' } });
  });

  it("reports the server's revoked credentials as store_unavailable", async () => {
    const { googlePlay, buyPoints } = await startGooglePlayServer(databaseUrl);
    googlePlay.revokeCredentials();

    expect(await buyPoints()).toMatchObject({ status: 502, body: { code: 'store_unavailable' } });
  });

  it('logs an outage without the purchase token', async () => {
    const { googlePlay, server, buyPoints } = await startGooglePlayServer(databaseUrl);
    googlePlay.failingMethods.add('GET');

    await buyPoints();

    expect(server.getLogText()).toContain('"status":503');
    expect(server.getLogText()).not.toContain('points-token');
  });
});

describe('acknowledgement', () => {
  it('follows each recorded purchase', async () => {
    const { googlePlay, buySubscription, buyPoints } = await startGooglePlayServer(databaseUrl);

    await buySubscription();
    await buyPoints();

    expect(googlePlay.acknowledgedTokens).toEqual(['subscription-token', 'points-token']);
  });

  it('does not block the credit when it fails', async () => {
    const { googlePlay, buyPoints } = await startGooglePlayServer(databaseUrl);
    googlePlay.failingMethods.add('POST');

    expect((await buyPoints()).body).toMatchObject({ status: 'recorded', usage: { points: 50 } });
  });

  it('is retried by maintenance until it succeeds once', async () => {
    const { googlePlay, server, buyPoints } = await startGooglePlayServer(databaseUrl);
    googlePlay.failingMethods.add('POST');
    await buyPoints();
    googlePlay.failingMethods.clear();

    server.setNow(getTimeAfterDays(1));
    await server.runMaintenance();
    server.setNow(getTimeAfterDays(2));
    await server.runMaintenance();

    expect(googlePlay.acknowledgedTokens).toEqual(['points-token']);
  });
});
