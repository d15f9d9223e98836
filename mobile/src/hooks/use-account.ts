import type { AccountStatus } from '@calorie-balance/contracts/account';
import { getCachedAccount } from '../database/account-cache';
import { getPlanStatus, hasPlusAccess, isAwaitingRenewal, type PlanStatus } from '../domain/entitlement';
import { useLocalQuery } from './use-local-query';
import { useNow } from './use-now';

/** Returns the plan and allowance as the server last stated them. */
export function useAccount(): Partial<AccountStatus> {
  return useLocalQuery(['account'], getCachedAccount);
}

/** True during a trial too. */
export function useHasPlus(): boolean {
  return hasPlusAccess(useAccount().entitlement, useNow());
}

export function usePlanStatus(): PlanStatus {
  return getPlanStatus(useAccount().entitlement, useNow());
}

/** An effect dependency that changes every minute while a renewal is awaited, and is null otherwise. */
export function useRenewalPollTime(): Date | null {
  const now = useNow();
  return isAwaitingRenewal(usePlanStatus(), now) ? now : null;
}
