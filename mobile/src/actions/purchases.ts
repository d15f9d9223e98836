import { POINTS_BY_PRODUCT_ID } from '@calorie-balance/contracts/purchases';
import {
  hasCachedPlus,
  recordTransaction,
  recordTransactions,
  type PurchaseDependencies,
  type RecordingStatus,
} from './record-transactions';

export type PurchaseOutcome =
  RecordingStatus | 'cancelled' | 'failed' | 'restored' | 'nothingToRestore' | 'restoreFailed';

/** Sends everything that the store account owns to the server, without asking the user to sign in. */
export async function recordOwnedPurchases(dependencies: PurchaseDependencies): Promise<PurchaseOutcome> {
  const { billing } = dependencies;
  const transactionLists = await Promise.all([
    billing.listActiveSubscriptions(),
    billing.listUnfinishedTransactions(),
  ]).catch(() => null);
  if (transactionLists === null) return 'restoreFailed';

  const [subscriptions, unfinishedTransactions] = transactionLists;
  const statuses = await recordTransactions(dependencies, [...subscriptions, ...unfinishedTransactions]);
  const failureStatus = statuses.find((status) => status !== 'recorded');
  if (failureStatus) return failureStatus;
  // The store can still list a subscription that the server knows to be refunded.
  return hasCachedPlus(dependencies) || unfinishedTransactions.length > 0 ? 'restored' : 'nothingToRestore';
}

export async function restorePurchases(dependencies: PurchaseDependencies): Promise<PurchaseOutcome> {
  const { status } = await dependencies.billing.syncPurchases();
  if (status === 'synced') return recordOwnedPurchases(dependencies);
  return status === 'cancelled' ? 'cancelled' : 'restoreFailed';
}

export async function purchaseProduct(
  dependencies: PurchaseDependencies,
  productId: string,
): Promise<PurchaseOutcome> {
  const { billing } = dependencies;
  if (!(productId in POINTS_BY_PRODUCT_ID)) {
    // Google Play would sell the monthly subscription on top of a yearly one that is not recorded yet.
    const ownedSubscriptions = await billing.listActiveSubscriptions().catch(() => []);
    const statuses = await recordTransactions(dependencies, ownedSubscriptions);
    if (statuses.includes('unconfirmed')) return 'unconfirmed';
    if (hasCachedPlus(dependencies)) return 'restored';
  }
  const result = await billing.purchaseProduct(productId);
  if (result.status === 'purchased') return recordTransaction(dependencies, result.transaction);
  return result.status === 'alreadyOwned' ? recordOwnedPurchases(dependencies) : result.status;
}
