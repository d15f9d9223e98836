import { and, arrayOverlaps, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import { runTransaction, type Database, type Transaction } from '../database/database';
import { purchases } from '../database/schema';
import { lockLedger, type LockMode } from './ledger-lock';
import { deleteExcessInstallations, mergeAccounts, updateLinkTime } from './link-installation';
import { isSubscriptionProduct, mergePurchaseStates, type Purchase } from './purchase';
import { recalculateAccount } from './recalculate-account';

export type LedgerEntry = typeof purchases.$inferSelect;

interface Submission {
  purchase: Purchase;
  /** Null for a store notification. */
  installationId: string | null;
  now: number;
}

export async function findLedgerEntry(
  database: Database,
  store: Purchase['store'],
  transactionId: string,
): Promise<LedgerEntry | null> {
  const [entry] = await database
    .select()
    .from(purchases)
    .where(
      and(
        eq(purchases.store, store),
        // Naming every environment lets the query use the whole primary key.
        inArray(purchases.environment, ['production', 'sandbox']),
        eq(purchases.transactionId, transactionId),
      ),
    );
  return entry ?? null;
}

function matchOwner({ store, environment, ownerIds }: Purchase): SQL | undefined {
  return and(
    eq(purchases.store, store),
    eq(purchases.environment, environment),
    arrayOverlaps(purchases.ownerIds, ownerIds),
  );
}

function buildLedgerEntry(
  { purchase, installationId, now }: Submission,
  storedEntry: LedgerEntry | undefined,
  accountId: string | null,
): LedgerEntry {
  return {
    ...(storedEntry ? mergePurchaseStates(storedEntry, purchase) : purchase),
    hasUsedTrial: purchase.isTrial || Boolean(storedEntry?.hasUsedTrial),
    isClaimed: installationId !== null || Boolean(storedEntry?.isClaimed),
    acknowledgementAttemptedAt: now,
    accountId,
  };
}

async function saveLedgerEntry(
  transaction: Transaction,
  entry: LedgerEntry,
  ownerEntries: LedgerEntry[],
): Promise<void> {
  const primaryKey = [purchases.store, purchases.environment, purchases.transactionId];
  await transaction.insert(purchases).values(entry).onConflictDoUpdate({ target: primaryKey, set: entry });
  const { accountId } = entry;
  if (accountId === null) return;

  // Notifications that arrived before the buyer's first submission left entries without an account.
  if (ownerEntries.some((ownerEntry) => ownerEntry.accountId === null)) {
    await transaction
      .update(purchases)
      .set({ accountId })
      .where(and(matchOwner(entry), isNull(purchases.accountId)));
  }
  await recalculateAccount(transaction, accountId);
}

/** Returns null, without recording the purchase, if that needs the exclusive lock and `lockMode` is shared. */
async function tryRecordPurchase(
  transaction: Transaction,
  submission: Submission,
  lockMode: LockMode,
): Promise<LedgerEntry | null> {
  const { purchase, installationId, now } = submission;
  await lockLedger(transaction, lockMode, purchase.ownerIds);
  const ownerEntries = await transaction.select().from(purchases).where(matchOwner(purchase));
  const storedEntry = ownerEntries.find(({ transactionId }) => transactionId === purchase.transactionId);
  let accountId = storedEntry?.accountId ?? ownerEntries.find((entry) => entry.accountId)?.accountId ?? null;

  // Submitting a subscription again restores its account. Submitting a point pack again grants nothing.
  const isReplay = storedEntry?.isClaimed && !isSubscriptionProduct(purchase.productId);
  if (installationId !== null && !isReplay) {
    const installationAccountId = await updateLinkTime(transaction, installationId, now);
    accountId ??= installationAccountId;
    if (accountId !== installationAccountId) {
      if (lockMode === 'shared') return null;
      await mergeAccounts(transaction, installationAccountId, accountId);
      await deleteExcessInstallations(transaction, accountId, installationId);
    }
  }

  const entry = buildLedgerEntry(submission, storedEntry, accountId);
  await saveLedgerEntry(transaction, entry, ownerEntries);
  return entry;
}

/** Writes a verified purchase to the ledger and credits its account, in one transaction. Idempotent. */
export async function recordPurchase(
  database: Database,
  submission: Submission,
  lockMode: LockMode = 'shared',
): Promise<LedgerEntry> {
  const entry = await runTransaction(database, (transaction) =>
    tryRecordPurchase(transaction, submission, lockMode),
  );
  return entry ?? recordPurchase(database, submission, 'exclusive');
}
