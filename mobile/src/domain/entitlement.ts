import type { Entitlement } from '@calorie-balance/contracts/account';

/** `endsAt` is the renewal, the end of access or, after a lapse, the time at which access ended. */
export type PlanStatus =
  | { kind: 'free' }
  | { kind: 'trial' | 'trialEnding' | 'renewing' | 'ending' | 'gracePeriod' | 'lapsed'; endsAt: Date };

/** A cached entitlement gives Plus until it expires, with or without a connection. */
export function hasPlusAccess(entitlement: Entitlement | undefined, now: Date): boolean {
  if (entitlement === undefined || entitlement.plan === 'free') return false;
  return entitlement.expiresAt !== null && entitlement.expiresAt > now.getTime();
}

export function getPlanStatus(entitlement: Entitlement | undefined, now: Date): PlanStatus {
  if (entitlement === undefined || entitlement.expiresAt === null) return { kind: 'free' };
  const { plan, expiresAt, willRenew, isInGracePeriod } = entitlement;
  // A refund ends access before expiresAt.
  if (!hasPlusAccess(entitlement, now))
    return { kind: 'lapsed', endsAt: new Date(Math.min(expiresAt, now.getTime())) };

  const endsAt = new Date(expiresAt);
  if (isInGracePeriod) return { kind: 'gracePeriod', endsAt };
  if (plan === 'trial') return { kind: willRenew ? 'trial' : 'trialEnding', endsAt };
  return { kind: willRenew ? 'renewing' : 'ending', endsAt };
}
