import { and, arrayOverlaps, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { ADVISORY_LOCK_IDS, runTransaction, type Database, type Transaction } from '../database/database';
import { purchases } from '../database/schema';
import { linkInstallation } from './link-installation';
import { isSubscriptionProduct, mergePurchaseStates, type Purchase } from './purchase';
import { recalculateAccount } from './recalculate-account';

export type LedgerEntry = typeof purchases.$inferSelect;

interface Submission {
  purchase: Purchase;
  /** Null for a store notification. */
  installationId: string | null;
  now: number;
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

async function writeLedgerEntry(transaction: Transaction, submission: Submission): Promise<LedgerEntry> {
  const { purchase, installationId, now } = submission;
  const ownerEntries = await transaction.select().from(purchases).where(matchOwner(purchase));
  const storedEntry = ownerEntries.find(({ transactionId }) => transactionId === purchase.transactionId);
  const ownerAccountId =
    storedEntry?.accountId ?? ownerEntries.find((entry) => entry.accountId)?.accountId ?? null;

  // Submitting a subscription again restores its account. Submitting a point pack again grants nothing.
  const isReplay = storedEntry?.isClaimed && !isSubscriptionProduct(purchase.productId);
  const accountId =
    installationId === null || isReplay
      ? ownerAccountId
      : await linkInstallation(transaction, { installationId, ownerAccountId, now });

  const entry = buildLedgerEntry(submission, storedEntry, accountId);
  await transaction
    .insert(purchases)
    .values(entry)
    .onConflictDoUpdate({
      target: [purchases.store, purchases.environment, purchases.transactionId],
      set: entry,
    });
  if (accountId === null) return entry;

  if (ownerEntries.some((ownerEntry) => ownerEntry.accountId === null)) {
    await transaction
      .update(purchases)
      .set({ accountId })
      .where(and(matchOwner(purchase), isNull(purchases.accountId)));
  }
  await recalculateAccount(transaction, accountId);
  return entry;
}

/** Writes a verified purchase to the ledger and credits its account, in one transaction. Idempotent. */
export function recordPurchase(database: Database, submission: Submission): Promise<LedgerEntry> {
  return runTransaction(database, async (transaction) => {
    // A write can merge two accounts that are not known beforehand, so ledger writes run one at a time.
    await transaction.execute(sql`SELECT pg_advisory_xact_lock(${ADVISORY_LOCK_IDS.ledger})`);
    return writeLedgerEntry(transaction, submission);
  });
}
