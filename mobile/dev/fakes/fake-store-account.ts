import { POINTS_BY_PRODUCT_ID, SUBSCRIPTION_PRODUCT_IDS } from '@calorie-balance/contracts/purchases';
import { add } from 'date-fns/add';
import { TRIAL_DAY_COUNT } from '../../src/domain/store-products';

/** As JSON, this is the `purchaseToken` that the dev server accepts. Times are epoch milliseconds. */
export interface FakePurchase {
  transactionId: string;
  originalTransactionId: string;
  productId: string;
  purchasedAt: number;
  /** Null for a point pack. */
  expiresAt: number | null;
  isTrial: boolean;
}

/** What the store keeps for one user. It outlives an installation of the app. */
export interface FakeStoreAccount {
  id: string;
  hasUsedTrial: boolean;
  purchases: FakePurchase[];
  finishedTransactionIds: string[];
}

export function createFakeStoreAccount(id = 'store-account'): FakeStoreAccount {
  return { id, hasUsedTrial: false, purchases: [], finishedTransactionIds: [] };
}

/** Adds an unfinished purchase. The account's first subscription period is the free trial. */
export function addPurchase(account: FakeStoreAccount, productId: string, now: Date): FakePurchase {
  const isSubscription = !(productId in POINTS_BY_PRODUCT_ID);
  const isTrial = isSubscription && !account.hasUsedTrial;
  const paidDuration = productId === SUBSCRIPTION_PRODUCT_IDS.yearly ? { years: 1 } : { months: 1 };
  const purchase = {
    transactionId: `${account.id}-${account.purchases.length + 1}`,
    originalTransactionId: account.id,
    productId,
    purchasedAt: now.getTime(),
    expiresAt: isSubscription ? add(now, isTrial ? { days: TRIAL_DAY_COUNT } : paidDuration).getTime() : null,
    isTrial,
  };
  account.purchases.push(purchase);
  account.hasUsedTrial ||= isTrial;
  return purchase;
}
