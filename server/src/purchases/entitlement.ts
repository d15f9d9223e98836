import type { Entitlement } from '@calorie-balance/contracts/account';
import { maxBy } from 'es-toolkit';
import type { Purchase, StoreEnvironment } from './purchase';

/** The subscription period that decides an account's entitlement. */
export interface Subscription {
  productId: string;
  environment: StoreEnvironment;
  isTrial: boolean;
  hasUsedTrial: boolean;
  willRenew: boolean;
  periodEndsAt: number;
  /** Later than `periodEndsAt` with a grace period, and earlier after a refund. */
  accessEndsAt: number;
}

type SubscriptionPurchase = Purchase & { hasUsedTrial: boolean };

function calculateAccessEnd({ expiresAt, renewal, revokedAt }: Purchase): number {
  return Math.min(Math.max(expiresAt ?? 0, renewal?.graceEndsAt ?? 0), revokedAt ?? Infinity);
}

/** A renewal or a change of plan replaces the earlier periods of the same buyer. */
function isReplacedBy(period: Purchase, otherPeriod: Purchase): boolean {
  return (
    otherPeriod.purchasedAt > period.purchasedAt &&
    otherPeriod.ownerIds.some((ownerId) => period.ownerIds.includes(ownerId))
  );
}

export function selectSubscription(purchases: SubscriptionPurchase[]): Subscription | null {
  const periods = purchases.filter(({ expiresAt }) => expiresAt !== null);
  const latestPeriods = periods.filter((period) => !periods.some((other) => isReplacedBy(period, other)));
  const currentPeriod = maxBy(latestPeriods, calculateAccessEnd);
  if (!currentPeriod?.expiresAt) return null;
  return {
    productId: currentPeriod.productId,
    environment: currentPeriod.environment,
    isTrial: currentPeriod.isTrial,
    hasUsedTrial: periods.some(({ hasUsedTrial }) => hasUsedTrial),
    // A subscription renews until the store reports otherwise.
    willRenew: currentPeriod.renewal?.willRenew ?? true,
    periodEndsAt: currentPeriod.expiresAt,
    accessEndsAt: calculateAccessEnd(currentPeriod),
  };
}

export function calculateEntitlement(subscription: Subscription | null, now: number): Entitlement {
  const history = {
    productId: subscription?.productId ?? null,
    expiresAt: subscription?.accessEndsAt ?? null,
    hasUsedTrial: subscription?.hasUsedTrial ?? false,
  };
  if (!subscription || now >= subscription.accessEndsAt) {
    return { ...history, plan: 'free', willRenew: false, isInGracePeriod: false };
  }
  return {
    ...history,
    plan: subscription.isTrial ? 'trial' : 'plus',
    willRenew: subscription.willRenew,
    isInGracePeriod: now >= subscription.periodEndsAt,
  };
}
