import { AI_DEADLINE_MS } from '@calorie-balance/contracts/ai-request';
import { and, eq, inArray, lt } from 'drizzle-orm';
import type { Database } from '../database/database';
import { reservations } from '../database/schema';
import { releaseReservation } from './settle-reservation';

const RESERVATION_LIFETIME_MS = AI_DEADLINE_MS + 15_000;
const CHARGE_RETENTION_MS = 24 * 3_600_000;
const RELEASE_BATCH_SIZE = 1000;
const DELETE_BATCH_SIZE = 20_000;

/** Releases the reservations that a crash or a database outage left unsettled. */
export async function releaseExpiredReservations(database: Database, now: number): Promise<void> {
  const expiredReservations = await database
    .select({ idempotencyKey: reservations.idempotencyKey })
    .from(reservations)
    .where(
      and(eq(reservations.status, 'reserved'), lt(reservations.createdAt, now - RESERVATION_LIFETIME_MS)),
    )
    .limit(RELEASE_BATCH_SIZE);
  for (const { idempotencyKey } of expiredReservations) await releaseReservation(database, idempotencyKey);
}

export async function deleteOldCharges(database: Database, now: number): Promise<void> {
  const oldKeys = database
    .select({ idempotencyKey: reservations.idempotencyKey })
    .from(reservations)
    .where(and(eq(reservations.status, 'charged'), lt(reservations.createdAt, now - CHARGE_RETENTION_MS)))
    .limit(DELETE_BATCH_SIZE)
    .for('update', { skipLocked: true });
  await database.delete(reservations).where(inArray(reservations.idempotencyKey, oldKeys));
}
