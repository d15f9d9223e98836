import { eq, sql } from 'drizzle-orm';
import type { Database } from '../database/database';
import { reservations } from '../database/schema';

/** Responses are not stored, so each free repeat of a charged request is another provider call. */
export const MAX_REPEAT_COUNT = 5;

interface ReservationRequest {
  accountId: string;
  idempotencyKey: string;
  allowance: number;
  webSearchLimit: number;
  now: number;
}

export type ReservationRefusal = 'exhausted' | 'inProgress' | 'repeatLimitReached';

type ReservationResult =
  { status: 'granted'; canSearchWeb: boolean } | { status: 'refused'; reason: ReservationRefusal };

interface ReserveRow {
  isReserved: boolean;
  isExhausted: boolean;
  canSearchWeb: boolean;
}

// The row lock queues the concurrent requests of one account, and each reads the counters that the
// previous one wrote.
const RESERVE_SQL = `
  WITH account AS (
    SELECT id, resets_at,
      web_search_count < $4 AS can_search_web,
      CASE
        WHEN used_count < $3 THEN 'allowance'
        WHEN spent_points < purchased_points THEN 'points'
      END AS source
    FROM accounts WHERE id = $1
    FOR NO KEY UPDATE
  ), reservation AS (
    INSERT INTO reservations (idempotency_key, account_id, source, resets_at, can_search_web, created_at)
    SELECT $2, id, source, resets_at, can_search_web, $5 FROM account WHERE source IS NOT NULL
    ON CONFLICT (idempotency_key) DO NOTHING
    RETURNING source, can_search_web
  ), debit AS (
    UPDATE accounts SET
      used_count = used_count + (source = 'allowance')::int,
      spent_points = spent_points + (source = 'points')::int,
      web_search_count = web_search_count + can_search_web::int
    FROM reservation WHERE accounts.id = $1
  )
  SELECT
    EXISTS (SELECT FROM reservation) AS "isReserved",
    source IS NULL AS "isExhausted",
    can_search_web AS "canSearchWeb"
  FROM account`;

/** Returns the reservation of `idempotencyKey`, if any, and counts a repeat if it is already charged. */
async function recordRepeat(
  database: Database,
  idempotencyKey: string,
): Promise<typeof reservations.$inferSelect | undefined> {
  const [reservation] = await database
    .update(reservations)
    .set({ repeatCount: sql`${reservations.repeatCount} + (${reservations.status} = 'charged')::int` })
    .where(eq(reservations.idempotencyKey, idempotencyKey))
    .returning();
  return reservation;
}

/** Atomically debits one request from the daily allowance, or else one point. A repeat debits nothing. */
export async function reserveAllowance(
  database: Database,
  { accountId, idempotencyKey, allowance, webSearchLimit, now }: ReservationRequest,
): Promise<ReservationResult> {
  const { rows } = await database.$client.query<ReserveRow>({
    name: 'reserve_allowance',
    text: RESERVE_SQL,
    values: [accountId, idempotencyKey, allowance, webSearchLimit, now],
  });
  const [row] = rows;
  if (row?.isReserved) return { status: 'granted', canSearchWeb: row.canSearchWeb };

  const earlierReservation = await recordRepeat(database, idempotencyKey);
  if (!earlierReservation && row?.isExhausted) return { status: 'refused', reason: 'exhausted' };
  if (earlierReservation?.status !== 'charged') return { status: 'refused', reason: 'inProgress' };
  if (earlierReservation.repeatCount > MAX_REPEAT_COUNT)
    return { status: 'refused', reason: 'repeatLimitReached' };
  return { status: 'granted', canSearchWeb: false };
}
