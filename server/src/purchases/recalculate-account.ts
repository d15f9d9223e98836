import { eq, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import type { Transaction } from '../database/database';
import { accounts, purchases } from '../database/schema';
import { selectSubscription } from './entitlement';

/** Derives the subscription and the purchased points from the ledger, so no write can credit twice. */
export async function recalculateAccount(transaction: Transaction, accountId: string): Promise<void> {
  // One account can hold purchases of several owner IDs. The row lock orders their concurrent writes.
  await transaction.execute(sql`SELECT FROM accounts WHERE id = ${accountId} FOR NO KEY UPDATE`);
  const entries = await transaction.select().from(purchases).where(eq(purchases.accountId, accountId));
  const subscription = selectSubscription(entries);
  const hasSandboxPoints = entries.some(({ environment, points }) => environment === 'sandbox' && points > 0);
  await transaction
    .update(accounts)
    .set({
      subscription,
      purchasedPoints: sumBy(entries, ({ points }) => points),
      isSandbox: hasSandboxPoints || subscription?.environment === 'sandbox',
    })
    .where(eq(accounts.id, accountId));
}
