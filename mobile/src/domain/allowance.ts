import { FREE_DAILY_ALLOWANCE, type AccountStatus } from '@calorie-balance/contracts/account';
import { hasPlusAccess } from './entitlement';

export interface Allowance {
  dailyCount: number;
  /** Requests left today, without points. */
  remainingCount: number;
  points: number;
  /** The next reset in epoch milliseconds. Null if the server has not stated it yet. */
  resetsAt: number | null;
}

/** Brings the cached account up to `now`: a new day restores the allowance, and a lapse reduces it. */
export function calculateAllowance({ entitlement, usage }: Partial<AccountStatus>, now: Date): Allowance {
  const hasLapsed =
    entitlement !== undefined && entitlement.plan !== 'free' && !hasPlusAccess(entitlement, now);
  const dailyCount = usage === undefined || hasLapsed ? FREE_DAILY_ALLOWANCE : usage.allowance;
  const currentUsage = usage && usage.resetsAt > now.getTime() ? usage : undefined;
  return {
    dailyCount,
    remainingCount: Math.max(0, dailyCount - (currentUsage?.used ?? 0)),
    points: usage?.points ?? 0,
    resetsAt: currentUsage?.resetsAt ?? null,
  };
}

export function countAvailableRequests({ remainingCount, points }: Allowance): number {
  return remainingCount + points;
}
