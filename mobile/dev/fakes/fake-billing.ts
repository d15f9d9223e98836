import { SUBSCRIPTION_PRODUCT_IDS } from '@calorie-balance/contracts/purchases';
import { noop } from 'es-toolkit/function';
import type {
  Billing,
  StoreCatalog,
  StorePurchaseResult,
  StoreTransaction,
} from '../../src/services/billing';
import type { Clock } from '../../src/services/clock';
import type { Device } from '../../src/services/device';
import { addPurchase, type FakePurchase, type FakeStoreAccount } from './fake-store-account';

/** `unanswered` never resolves. */
export interface FakeStoreResponses {
  catalog: StoreCatalog['status'] | 'unanswered';
  purchase: StorePurchaseResult['status'] | 'unanswered';
  sync: 'synced' | 'cancelled' | 'failed';
}

export interface FakeBilling extends Billing {
  responses: FakeStoreResponses;
  storeAccount: FakeStoreAccount;
}

function buildCatalog(hasFreeTrial: boolean): StoreCatalog {
  const { yearly, monthly } = SUBSCRIPTION_PRODUCT_IDS;
  return {
    status: 'available',
    subscriptions: {
      yearly: { productId: yearly, displayPrice: '¥4,800', price: 4800, currency: 'JPY', hasFreeTrial },
      monthly: { productId: monthly, displayPrice: '¥580', price: 580, currency: 'JPY', hasFreeTrial },
    },
    pointPacks: [
      { productId: 'points_50', pointCount: 50, displayPrice: '¥300' },
      { productId: 'points_200', pointCount: 200, displayPrice: '¥980' },
    ],
  };
}

/** A store that charges nothing and shows no payment sheet. It calls `onChange` after changing `storeAccount`. */
export function createFakeBilling(
  { clock, device }: { clock: Clock; device: Device },
  storeAccount: FakeStoreAccount,
  onChange: () => void = noop,
): FakeBilling {
  const responses: FakeStoreResponses = { catalog: 'available', purchase: 'purchased', sync: 'synced' };

  function buildTransaction(purchase: FakePurchase): StoreTransaction {
    return {
      receipt: { store: 'appStore', productId: purchase.productId, purchaseToken: JSON.stringify(purchase) },
      async finishTransaction() {
        storeAccount.finishedTransactionIds.push(purchase.transactionId);
        onChange();
      },
    };
  }

  async function listTransactions(
    isIncluded: (purchase: FakePurchase) => boolean,
  ): Promise<StoreTransaction[]> {
    return storeAccount.purchases.filter(isIncluded).map(buildTransaction);
  }

  return {
    responses,
    storeAccount,
    async getCatalog() {
      const status = responses.catalog;
      if (status === 'unanswered') return new Promise(noop);
      return status === 'available' ? buildCatalog(!storeAccount.hasUsedTrial) : { status };
    },
    async purchaseProduct(productId) {
      const status = responses.purchase;
      if (status === 'unanswered') return new Promise(noop);
      if (status !== 'purchased') return { status };
      const purchase = addPurchase(storeAccount, productId, clock.getNow());
      onChange();
      return { status, transaction: buildTransaction(purchase) };
    },
    listUnfinishedTransactions: () =>
      listTransactions(({ transactionId }) => !storeAccount.finishedTransactionIds.includes(transactionId)),
    listActiveSubscriptions: () =>
      listTransactions(({ expiresAt }) => expiresAt !== null && expiresAt > clock.getNow().getTime()),
    findLatestSubscription: async () =>
      (await listTransactions(({ expiresAt }) => expiresAt !== null)).at(-1) ?? null,
    syncPurchases: async () => ({ status: responses.sync }),
    subscribeToTransactions: () => noop,
    openSubscriptionManagement: () => device.openUrl('https://apps.apple.com/account/subscriptions'),
  };
}
