import {
  FREE_DAILY_ALLOWANCE,
  PLUS_DAILY_ALLOWANCE,
  type AccountStatus,
} from '@calorie-balance/contracts/account';
import { and, eq, lte } from 'drizzle-orm';
import type { Database } from '../database/database';
import { accounts } from '../database/schema';
import { calculateEntitlement } from '../purchases/entitlement';
import { getNextMidnight } from './next-midnight';

export type Account = typeof accounts.$inferSelect;

export function calculateAccountStatus(account: Account, now: number): AccountStatus {
  const entitlement = calculateEntitlement(account.subscription, now);
  const allowance = entitlement.plan === 'free' ? FREE_DAILY_ALLOWANCE : PLUS_DAILY_ALLOWANCE;
  return {
    entitlement,
    usage: {
      // usedCount exceeds the free allowance when Plus lapses during the day.
      used: Math.min(account.usedCount, allowance),
      allowance,
      // The difference is negative after a refund of points that were already spent.
      points: Math.max(0, account.purchasedPoints - account.spentPoints),
      resetsAt: account.resetsAt,
    },
  };
}

/** The condition on `resetsAt` lets only one of several concurrent requests perform the reset. */
export async function resetDailyUsage(database: Database, account: Account, now: number): Promise<void> {
  await database
    .update(accounts)
    .set({ usedCount: 0, webSearchCount: 0, resetsAt: getNextMidnight(now, account.timeZone) })
    .where(and(eq(accounts.id, account.id), lte(accounts.resetsAt, now)));
}
