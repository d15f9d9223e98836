import type { Entitlement } from '@calorie-balance/contracts/account';

/** A cached entitlement gives Plus until it expires, with or without a connection. */
export function hasPlusAccess(entitlement: Entitlement | undefined, now: Date): boolean {
  if (entitlement === undefined || entitlement.plan === 'free') return false;
  return entitlement.expiresAt !== null && entitlement.expiresAt > now.getTime();
}
