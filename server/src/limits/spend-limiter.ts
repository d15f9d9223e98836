import type { AccountStatus } from '@calorie-balance/contracts/account';
import { mapValues } from 'es-toolkit';
import type { ServerDependencies } from '../dependencies';
import type { SpendTier } from './limits';
import { createRateLimiter } from './rate-limiter';

interface SpendLimiter {
  /** Counts one provider call, and throws an `ApiError` if that exceeds the tier's daily limit. */
  consume: (tier: SpendTier) => Promise<void>;
}

export function getSpendTier({ entitlement, usage }: AccountStatus, isSandbox: boolean): SpendTier {
  if (entitlement.plan === 'free' && usage.points === 0) return 'free';
  return isSandbox ? 'sandbox' : 'paid';
}

export function createSpendLimiter({ database, limits, getNow }: ServerDependencies): SpendLimiter {
  const limitersByTier = mapValues(limits.providerCallsPerDay, (maxCount, tier) =>
    createRateLimiter(database, {
      name: `${tier}-tier provider calls`,
      maxCount,
      window: 'day',
      errorCode: 'daily_spend_exceeded',
    }),
  );

  return {
    consume(tier) {
      const utcDate = new Date(getNow()).toISOString().slice(0, 10);
      return limitersByTier[tier].consume(utcDate);
    },
  };
}
