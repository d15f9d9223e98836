import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import type { Database } from '../database/database';
import { accounts, reservations } from '../database/schema';
import type { Account } from './accounts';

const prepareChargeQuery = memoize((database: Database) =>
  database
    .update(reservations)
    .set({ status: 'charged' })
    .from(accounts)
    .where(
      and(
        eq(reservations.idempotencyKey, sql.placeholder('idempotencyKey')),
        eq(accounts.id, reservations.accountId),
      ),
    )
    .returning(getTableColumns(accounts))
    .prepare('charge_reservation'),
);

/** Makes the debit final and returns the account, or null if the reservation has expired. */
export async function chargeReservation(database: Database, idempotencyKey: string): Promise<Account | null> {
  const [account] = await prepareChargeQuery(database).execute({ idempotencyKey });
  return account ?? null;
}

/** Undoes the debit unless it was charged. Allowance of an earlier day is not credited to the current one. */
export async function releaseReservation(database: Database, idempotencyKey: string): Promise<void> {
  // Locking the account first, as reserveAllowance does, prevents a deadlock with a retry of this request.
  await database.execute(sql`
    WITH account AS (
      SELECT id FROM accounts
      WHERE id = (SELECT account_id FROM reservations WHERE idempotency_key = ${idempotencyKey})
      FOR NO KEY UPDATE
    ), released AS (
      DELETE FROM reservations USING account
      WHERE idempotency_key = ${idempotencyKey} AND status = 'reserved'
      RETURNING account_id, source, resets_at
    )
    UPDATE accounts SET
      used_count = used_count - (source = 'allowance' AND released.resets_at = accounts.resets_at)::int,
      spent_points = spent_points - (source = 'points')::int
    FROM released WHERE accounts.id = released.account_id`);
}

/** Undoes the debit of the daily web search limit, for a request that was allowed to search and did not. */
export async function releaseWebSearch(database: Database, idempotencyKey: string): Promise<void> {
  await database.execute(sql`
    UPDATE accounts SET web_search_count = web_search_count - 1
    FROM reservations
    WHERE idempotency_key = ${idempotencyKey} AND can_search_web
      AND accounts.id = reservations.account_id
      AND accounts.resets_at = reservations.resets_at`);
}
