import type { PurchaseRequest } from '@calorie-balance/contracts/purchases';
import type { PointPack, Subscriptions } from '../domain/store-products';

export type StoreCatalog =
  | { status: 'available'; subscriptions: Subscriptions; pointPacks: PointPack[] }
  | { status: 'outsideJapan' | 'unavailable' };

/** A purchase that the user has paid for. */
export interface StoreTransaction {
  /** The proof that the server verifies. */
  receipt: PurchaseRequest;
  /** Tells the store that the purchase was delivered. Call it only after the server has recorded it. */
  finishTransaction: () => Promise<void>;
}

export type StorePurchaseResult =
  | { status: 'purchased'; transaction: StoreTransaction }
  /** `pending` awaits a payment or a parent's approval, and may never complete. */
  | { status: 'pending' | 'cancelled' | 'alreadyOwned' | 'failed' };

/** The App Store or Google Play. A method without a status in its result rejects if the store fails. */
export interface Billing {
  getCatalog: () => Promise<StoreCatalog>;
  /** Shows the store's payment sheet. */
  purchaseProduct: (productId: string) => Promise<StorePurchaseResult>;
  listUnfinishedTransactions: () => Promise<StoreTransaction[]>;
  listActiveSubscriptions: () => Promise<StoreTransaction[]>;
  /** Includes an expired subscription on the App Store. Google Play lists only active ones. */
  findLatestSubscription: () => Promise<StoreTransaction | null>;
  /** Reloads the purchases of the store account. It can ask the user to sign in. */
  syncPurchases: () => Promise<{ status: 'synced' | 'cancelled' | 'failed' }>;
  /** Reports transactions that complete outside `purchaseProduct`. Returns the unsubscribe function. */
  subscribeToTransactions: (listener: (transaction: StoreTransaction) => void) => () => void;
  openSubscriptionManagement: (productId: string) => Promise<void>;
}
