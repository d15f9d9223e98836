import { sql } from 'drizzle-orm';
import { ADVISORY_LOCK_IDS, type Transaction } from '../database/database';

/**
 * With `shared`, writes for different buyers run in parallel and no purchase changes its account.
 * Merging two accounts moves other buyers' purchases, so it needs `exclusive`.
 */
export type LockMode = 'shared' | 'exclusive';

/** Holds the locks until `transaction` ends. */
export async function lockLedger(
  transaction: Transaction,
  lockMode: LockMode,
  ownerIds: string[],
): Promise<void> {
  if (lockMode === 'exclusive') {
    await transaction.execute(sql`SELECT pg_advisory_xact_lock(${ADVISORY_LOCK_IDS.ledger})`);
    return;
  }
  // The fixed order prevents a deadlock between two writes with several owner IDs in common.
  await transaction.execute(sql`
    SELECT
      pg_advisory_xact_lock_shared(${ADVISORY_LOCK_IDS.ledger}),
      pg_advisory_xact_lock(hashtextextended(owner_id, 0))
    FROM unnest(${sql.param(ownerIds.toSorted())}::text[]) AS owner_id`);
}
