import { createFakeBilling } from '../dev/fakes/fake-billing';
import type { FakeServices } from '../dev/fakes/fake-services';
import { addPurchase, createFakeStoreAccount } from '../dev/fakes/fake-store-account';
import { createListenerSet } from '../dev/fakes/listener-set';
import type { StoreTransaction } from '../src/services/billing';

/** The fake store together with the events that a real store produces by itself. */
export function createScriptedBilling(services: Pick<FakeServices, 'account' | 'clock' | 'device'>) {
  const { account, clock } = services;
  const storeAccount = createFakeStoreAccount();
  const billing = createFakeBilling(services, storeAccount);
  const { addListener, emitEvent } = createListenerSet<StoreTransaction>();

  function getCurrentPeriod() {
    const period = storeAccount.purchases.findLast(({ expiresAt }) => expiresAt !== null);
    if (!period?.expiresAt) throw new Error('storeAccount.purchases contains no subscription');
    return { productId: period.productId, endsAt: new Date(period.expiresAt) };
  }

  async function emitUnfinishedTransactions() {
    (await billing.listUnfinishedTransactions()).forEach(emitEvent);
  }

  return {
    ...billing,
    subscribeToTransactions: addListener,

    /** The user paid, and the app was closed before it received the transaction. */
    addInterruptedPurchase(productId: string) {
      addPurchase(storeAccount, productId, clock.getNow());
    },

    addPurchaseFromOtherDevice(productId: string) {
      const { transactionId } = addPurchase(storeAccount, productId, clock.getNow());
      storeAccount.finishedTransactionIds.push(transactionId);
    },

    async approvePendingPurchase(productId: string) {
      addPurchase(storeAccount, productId, clock.getNow());
      await emitUnfinishedTransactions();
    },

    /** Moves the clock to the end of the current period and starts the next. */
    async renewSubscription() {
      const { productId, endsAt } = getCurrentPeriod();
      addPurchase(storeAccount, productId, endsAt);
      clock.setNow(endsAt);
      await emitUnfinishedTransactions();
    },

    /** Moves the clock to the end of the current period. */
    expireSubscription() {
      clock.setNow(getCurrentPeriod().endsAt);
    },

    /** The store notifies only the server, so the app learns of a refund from its next request. */
    refundSubscription() {
      storeAccount.purchases = storeAccount.purchases.map((purchase) => ({
        ...purchase,
        expiresAt: purchase.expiresAt && clock.getNow().getTime(),
      }));
      account.updateEntitlement({ expiresAt: clock.getNow().getTime(), willRenew: false });
    },
  };
}
