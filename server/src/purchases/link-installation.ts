import { and, desc, eq, inArray, ne, sql } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { accounts, installations, purchases, reservations } from '../database/schema';
import { ApiError } from '../http/api-error';
import { recalculateAccount } from './recalculate-account';

/** Bounds the sharing of a copied transaction. A removed installation registers again and can restore. */
const MAX_INSTALLATIONS_PER_ACCOUNT = 10;

interface LinkRequest {
  installationId: string;
  /** The account that holds the buyer's earlier purchases, if there are any. */
  ownerAccountId: string | null;
  now: number;
}

/** Moves everything that the source account bought or spent, so that neither side loses points. */
async function mergeAccounts(transaction: Transaction, sourceId: string, targetId: string): Promise<void> {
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

async function deleteExcessInstallations(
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

/** Joins the installation to the buyer's account, or keeps its own for a new buyer. Returns that account's ID. */
export async function linkInstallation(
  transaction: Transaction,
  { installationId, ownerAccountId, now }: LinkRequest,
): Promise<string> {
  const [installation] = await transaction
    .update(installations)
    .set({ linkedAt: now })
    .where(eq(installations.id, installationId))
    .returning({ accountId: installations.accountId });
  if (!installation) throw new ApiError('unauthorized', 'The installation was removed from its account');
  if (ownerAccountId === null || ownerAccountId === installation.accountId) return installation.accountId;

  await mergeAccounts(transaction, installation.accountId, ownerAccountId);
  await deleteExcessInstallations(transaction, ownerAccountId, installationId);
  return ownerAccountId;
}
