import type { Entitlement } from '@calorie-balance/contracts/account';

/** A store can report a renewal to the server some minutes after the period has ended. */
const RENEWAL_NOTIFICATION_DELAY_MS = 15 * 60_000;

/** `endsAt` is the renewal, the end of access or, after a lapse, the time at which access ended. */
export type PlanStatus =
  | { kind: 'free' }
  | { kind: 'trial' | 'trialEnding' | 'renewing' | 'ending' | 'gracePeriod' | 'lapsed'; endsAt: Date }
  /** The cached period has ended, and the server has not yet stated whether it was renewed. */
  | { kind: 'renewalDue'; endsAt: Date };

/** A cached entitlement gives Plus until it expires, with or without a connection. */
export function hasPlusAccess(entitlement: Entitlement | undefined, now: Date): boolean {
  if (entitlement === undefined || entitlement.plan === 'free') return false;
  return entitlement.expiresAt !== null && entitlement.expiresAt > now.getTime();
}

export function getPlanStatus(entitlement: Entitlement | undefined, now: Date): PlanStatus {
  if (entitlement === undefined || entitlement.expiresAt === null) return { kind: 'free' };
  const { plan, expiresAt, willRenew, isInGracePeriod } = entitlement;
  // A refund ends access before expiresAt.
  if (plan === 'free') return { kind: 'lapsed', endsAt: new Date(Math.min(expiresAt, now.getTime())) };

  const endsAt = new Date(expiresAt);
  if (!hasPlusAccess(entitlement, now)) return { kind: willRenew ? 'renewalDue' : 'lapsed', endsAt };
  if (isInGracePeriod) return { kind: 'gracePeriod', endsAt };
  if (plan === 'trial') return { kind: willRenew ? 'trial' : 'trialEnding', endsAt };
  return { kind: willRenew ? 'renewing' : 'ending', endsAt };
}

/** True while the server may still report that the period that has ended was renewed. */
export function isAwaitingRenewal(status: PlanStatus, now: Date): boolean {
  if (status.kind === 'renewalDue') return true;
  return status.kind === 'lapsed' && now.getTime() - status.endsAt.getTime() < RENEWAL_NOTIFICATION_DELAY_MS;
}
