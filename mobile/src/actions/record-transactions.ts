import { uniqBy } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { getCachedAccount, updateCachedAccount } from '../database/account-cache';
import { hasPlusAccess } from '../domain/entitlement';
import type { StoreTransaction } from '../services/billing';
import type { AppDependencies } from '../services/services';

export type PurchaseDependencies = Pick<AppDependencies, 'billing' | 'clock' | 'database' | 'purchaseClient'>;

/** `unconfirmed`: the server gave no verdict. `rejected`: the server found the transaction invalid. */
export type RecordingStatus = 'recorded' | 'pending' | 'unconfirmed' | 'rejected';

export function hasCachedPlus({ clock, database }: PurchaseDependencies): boolean {
  return hasPlusAccess(getCachedAccount(database).entitlement, clock.getNow());
}

/** Sends a transaction to the server. Unless it is recorded it stays unfinished, so the store keeps it. */
export async function recordTransaction(
  { database, purchaseClient }: PurchaseDependencies,
  { receipt, finishTransaction }: StoreTransaction,
): Promise<RecordingStatus> {
  const result = await purchaseClient.recordPurchase(receipt);
  if (result.status === 'failed') {
    const isInvalid = result.reason === 'rejected' && result.error?.code === 'invalid_purchase';
    return isInvalid ? 'rejected' : 'unconfirmed';
  }
  updateCachedAccount(database, result.value);
  // The user has the purchase even if finishing fails, and the next retry finishes it.
  if (result.value.status === 'recorded') await finishTransaction().catch(noop);
  return result.value.status;
}

/** Sends each transaction once, in sequence, so that the cache ends with the server's latest response. */
export async function recordTransactions(
  dependencies: PurchaseDependencies,
  transactions: StoreTransaction[],
): Promise<RecordingStatus[]> {
  const statuses: RecordingStatus[] = [];
  for (const transaction of uniqBy(transactions, ({ receipt }) => receipt.purchaseToken)) {
    statuses.push(await recordTransaction(dependencies, transaction));
  }
  return statuses;
}

/**
 * Lists what the server may not know: unfinished transactions and, while the app has no Plus, active
 * subscriptions, as after a reinstall or a renewal whose notification was lost. Rejects if the store fails.
 */
export async function listOutstandingTransactions(
  dependencies: PurchaseDependencies,
): Promise<StoreTransaction[]> {
  const { billing } = dependencies;
  const subscriptions = hasCachedPlus(dependencies) ? [] : await billing.listActiveSubscriptions();
  return [...subscriptions, ...(await billing.listUnfinishedTransactions())];
}
