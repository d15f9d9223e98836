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

// FOR UPDATE queues the concurrent requests of one account, and each reads the counters that the
// previous one wrote. No row results if nothing is left to spend or if the key already exists.
const RESERVE_SQL = `
  WITH account AS (
    SELECT id, resets_at,
      web_search_count < $4 AS can_search_web,
      CASE
        WHEN used_count < $3 THEN 'allowance'
        WHEN spent_points < purchased_points THEN 'points'
      END AS source
    FROM accounts WHERE id = $1
    FOR UPDATE
  ), reservation AS (
    INSERT INTO reservations (idempotency_key, account_id, source, resets_at, can_search_web, created_at)
    SELECT $2, id, source, resets_at, can_search_web, $5 FROM account WHERE source IS NOT NULL
    ON CONFLICT (idempotency_key) DO NOTHING
    RETURNING source, can_search_web
  )
  UPDATE accounts SET
    used_count = used_count + (source = 'allowance')::int,
    spent_points = spent_points + (source = 'points')::int,
    web_search_count = web_search_count + can_search_web::int
  FROM reservation WHERE accounts.id = $1
  RETURNING can_search_web AS "canSearchWeb"`;

/** Grants a free repeat if `idempotencyKey` was charged before, and otherwise explains the refusal. */
async function reserveRepeat(database: Database, idempotencyKey: string): Promise<ReservationResult> {
  const [existing] = await database
    .update(reservations)
    .set({ repeatCount: sql`${reservations.repeatCount} + (${reservations.status} = 'charged')::int` })
    .where(eq(reservations.idempotencyKey, idempotencyKey))
    .returning({ status: reservations.status, repeatCount: reservations.repeatCount });
  if (!existing) return { status: 'refused', reason: 'exhausted' };
  if (existing.status === 'reserved') return { status: 'refused', reason: 'inProgress' };
  if (existing.repeatCount > MAX_REPEAT_COUNT) return { status: 'refused', reason: 'repeatLimitReached' };
  return { status: 'granted', canSearchWeb: false };
}

/** Atomically debits one request from the daily allowance, or else one point. */
export async function reserveAllowance(
  database: Database,
  { accountId, idempotencyKey, allowance, webSearchLimit, now }: ReservationRequest,
): Promise<ReservationResult> {
  const { rows } = await database.$client.query<{ canSearchWeb: boolean }>({
    name: 'reserve_allowance',
    text: RESERVE_SQL,
    values: [accountId, idempotencyKey, allowance, webSearchLimit, now],
  });
  return rows[0] ? { status: 'granted', ...rows[0] } : reserveRepeat(database, idempotencyKey);
}
