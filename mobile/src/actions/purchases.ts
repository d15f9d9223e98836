import { POINTS_BY_PRODUCT_ID } from '@calorie-balance/contracts/purchases';
import { compact } from 'es-toolkit/array';
import { getCachedAccount } from '../database/account-cache';
import type { Billing, StoreTransaction } from '../services/billing';
import {
  hasCachedPlus,
  recordTransaction,
  recordTransactions,
  type PurchaseDependencies,
  type RecordingStatus,
} from './record-transactions';

export type PurchaseOutcome =
  RecordingStatus | 'cancelled' | 'failed' | 'restored' | 'nothingToRestore' | 'restoreFailed';

/** Even an expired subscription identifies the server's account, and with it the points. */
async function listOwnedTransactions(billing: Billing): Promise<StoreTransaction[]> {
  return compact([await billing.findLatestSubscription(), ...(await billing.listUnfinishedTransactions())]);
}

/** Sends everything that the store account owns to the server, without asking the user to sign in. */
export async function recordOwnedPurchases(dependencies: PurchaseDependencies): Promise<PurchaseOutcome> {
  const transactions = await listOwnedTransactions(dependencies.billing).catch(() => null);
  if (transactions === null) return 'restoreFailed';
  if (transactions.length === 0) return 'nothingToRestore';

  const statuses = await recordTransactions(dependencies, transactions);
  const failureStatus = statuses.find((status) => status !== 'recorded');
  if (failureStatus) return failureStatus;
  const points = getCachedAccount(dependencies.database).usage?.points ?? 0;
  return hasCachedPlus(dependencies) || points > 0 ? 'restored' : 'nothingToRestore';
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
