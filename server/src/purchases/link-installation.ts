import { and, desc, eq, inArray, ne, sql } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { accounts, installations, purchases, reservations } from '../database/schema';
import { ApiError } from '../http/api-error';
import { recalculateAccount } from './recalculate-account';

/** Bounds the sharing of a copied transaction. A removed installation registers again and can restore. */
const MAX_INSTALLATIONS_PER_ACCOUNT = 10;

/** Moves everything that the source account bought or spent, so that neither side loses points. */
export async function mergeAccounts(
  transaction: Transaction,
  sourceId: string,
  targetId: string,
): Promise<void> {
  const [source] = await transaction
    .select()
    .from(accounts)
    .where(eq(accounts.id, sourceId))
    .for('no key update');
  const newOwner = { accountId: targetId };
  await transaction.update(installations).set(newOwner).where(eq(installations.accountId, sourceId));
  await transaction.update(purchases).set(newOwner).where(eq(purchases.accountId, sourceId));
  // The emptied source row stays, because requests in flight still refer to it.
  await recalculateAccount(transaction, sourceId);
  if (!source?.spentPoints) return;

  await transaction
    .update(accounts)
    .set({ spentPoints: sql`${accounts.spentPoints} + ${source.spentPoints}` })
    .where(eq(accounts.id, targetId));
  await transaction
    .update(reservations)
    .set({ ...newOwner, canSearchWeb: false })
    .where(
      and(
        eq(reservations.status, 'reserved'),
        eq(reservations.accountId, sourceId),
        eq(reservations.source, 'points'),
      ),
    );
}

export async function deleteExcessInstallations(
  transaction: Transaction,
  accountId: string,
  retainedId: string,
): Promise<void> {
  const excessIds = transaction
    .select({ id: installations.id })
    .from(installations)
    .where(and(eq(installations.accountId, accountId), ne(installations.id, retainedId)))
    .orderBy(desc(installations.linkedAt))
    .offset(MAX_INSTALLATIONS_PER_ACCOUNT - 1);
  await transaction.delete(installations).where(inArray(installations.id, excessIds));
}

/** Records that the installation submitted a purchase, and returns the ID of its current account. */
export async function updateLinkTime(
  transaction: Transaction,
  installationId: string,
  now: number,
): Promise<string> {
  const [installation] = await transaction
    .update(installations)
    .set({ linkedAt: now })
    .where(eq(installations.id, installationId))
    .returning({ accountId: installations.accountId });
  if (!installation) throw new ApiError('unauthorized', 'The installation was removed from its account');
  return installation.accountId;
}
