import { and, eq, isNotNull, lt, sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { purchases } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import type { LedgerEntry } from './ledger';

const RETRY_INTERVAL_MS = 10 * 60_000;

/**
 * Tells Google Play that a credited purchase was delivered. A failure is left to `retryAcknowledgements`.
 * A purchase without an account stays unacknowledged, so that Google Play refunds it if nobody claims it.
 */
export async function acknowledgeEntry(
  { database, stores }: ServerDependencies,
  entry: LedgerEntry,
  log: FastifyBaseLogger,
): Promise<void> {
  if (!entry.needsAcknowledgement || entry.accountId === null) return;
  try {
    await stores.googlePlay.acknowledgePurchase(entry);
    await database
      .update(purchases)
      .set({ needsAcknowledgement: false })
      .where(
        and(
          eq(purchases.store, entry.store),
          eq(purchases.environment, entry.environment),
          eq(purchases.transactionId, entry.transactionId),
        ),
      );
  } catch (error) {
    log.warn({ err: error }, 'Purchase acknowledgement failed and will be retried');
  }
}

export async function retryAcknowledgements(
  dependencies: ServerDependencies,
  log: FastifyBaseLogger,
): Promise<void> {
  const now = dependencies.getNow();
  // Updating the attempt time assigns each due entry to exactly one replica.
  const dueEntries = await dependencies.database
    .update(purchases)
    .set({ acknowledgementAttemptedAt: now })
    .where(
      and(
        sql`${purchases.needsAcknowledgement}`,
        isNotNull(purchases.accountId),
        lt(purchases.acknowledgementAttemptedAt, now - RETRY_INTERVAL_MS),
      ),
    )
    .returning();
  for (const entry of dueEntries) await acknowledgeEntry(dependencies, entry, log);
}
