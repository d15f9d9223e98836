import { buildRejection } from '../../dev/fakes/fake-ai-client';
import { createPurchaseDependencies } from '../../test/purchase-set-ups';
import { getCachedAccount } from '../database/account-cache';
import type { ServerFailure } from '../services/server-result';
import { purchaseProduct, restorePurchases } from './purchases';

describe('purchaseProduct', () => {
  it('caches the entitlement that the server returns', async () => {
    const dependencies = await createPurchaseDependencies();

    await purchaseProduct(dependencies, 'plus_yearly');

    expect(getCachedAccount(dependencies.database).entitlement).toMatchObject({
      plan: 'trial',
      expiresAt: new Date('2027-01-28T15:20').getTime(),
    });
  });

  it.each(['pending', 'cancelled', 'failed'] as const)('grants nothing for a %s payment', async (status) => {
    const dependencies = await createPurchaseDependencies();
    dependencies.billing.responses.purchase = status;

    const outcome = await purchaseProduct(dependencies, 'plus_yearly');

    expect(outcome).toBe(status);
    expect(getCachedAccount(dependencies.database)).toEqual({});
  });

  it.each<[string, ServerFailure]>([
    ['unconfirmed', { reason: 'timeout' }],
    ['unconfirmed', buildRejection('store_unavailable')],
    ['rejected', buildRejection('invalid_purchase')],
  ])('is %s after the server failure %j', async (expectedOutcome, failure) => {
    const dependencies = await createPurchaseDependencies();
    dependencies.purchaseClient.setFailure(failure);

    expect(await purchaseProduct(dependencies, 'points_50')).toBe(expectedOutcome);
  });

  it('sells no second subscription while the first is unconfirmed', async () => {
    const dependencies = await createPurchaseDependencies();
    dependencies.purchaseClient.setFailure({ reason: 'timeout' });
    await purchaseProduct(dependencies, 'plus_yearly');

    await purchaseProduct(dependencies, 'plus_monthly');

    expect(dependencies.billing.storeAccount.purchases).toMatchObject([{ productId: 'plus_yearly' }]);
  });

  it('restores the subscription of the store account instead of selling another', async () => {
    const dependencies = await createPurchaseDependencies();
    dependencies.billing.addPurchaseFromOtherDevice('plus_yearly');

    expect(await purchaseProduct(dependencies, 'plus_monthly')).toBe('restored');
  });

  it('delivers the unfinished point pack when the store reports it as already owned', async () => {
    const dependencies = await createPurchaseDependencies();
    dependencies.billing.addInterruptedPurchase('points_50');
    dependencies.billing.responses.purchase = 'alreadyOwned';

    await purchaseProduct(dependencies, 'points_50');

    expect(getCachedAccount(dependencies.database).usage?.points).toBe(50);
  });
});

describe('restorePurchases', () => {
  it('restores the points of an expired subscription', async () => {
    const dependencies = await createPurchaseDependencies();
    dependencies.billing.addPurchaseFromOtherDevice('plus_monthly');
    dependencies.account.addPoints(35);
    dependencies.billing.expireSubscription();

    const outcome = await restorePurchases(dependencies);

    expect(outcome).toBe('restored');
    expect(getCachedAccount(dependencies.database).usage?.points).toBe(35);
  });

  it('has nothing to restore after the subscription has expired', async () => {
    const dependencies = await createPurchaseDependencies();
    dependencies.billing.addPurchaseFromOtherDevice('plus_monthly');
    dependencies.billing.expireSubscription();

    expect(await restorePurchases(dependencies)).toBe('nothingToRestore');
  });

  it('has nothing to restore when the server knows the listed subscription to be refunded', async () => {
    const dependencies = await createPurchaseDependencies();
    await purchaseProduct(dependencies, 'plus_yearly');
    dependencies.account.updateEntitlement({ plan: 'free' });

    expect(await restorePurchases(dependencies)).toBe('nothingToRestore');
  });

  it('is unconfirmed when the store has a subscription and the server is unreachable', async () => {
    const dependencies = await createPurchaseDependencies();
    dependencies.billing.addPurchaseFromOtherDevice('plus_monthly');
    dependencies.network.setOnline(false);

    expect(await restorePurchases(dependencies)).toBe('unconfirmed');
  });

  it.each([
    ['cancelled', 'cancelled'],
    ['failed', 'restoreFailed'],
  ] as const)('maps the sync status %s to %s', async (syncStatus, expectedOutcome) => {
    const dependencies = await createPurchaseDependencies();
    dependencies.billing.responses.sync = syncStatus;

    expect(await restorePurchases(dependencies)).toBe(expectedOutcome);
  });
});
