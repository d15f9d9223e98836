import type { ErrorCode } from '@calorie-balance/contracts/errors';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../database/database';
import { rateLimits } from '../database/schema';
import { ApiError } from '../http/api-error';

const WINDOW_SECONDS = { hour: 3600, day: 86_400 } as const;

interface RateLimit {
  /** Prefixes the counter keys, and appears in the error message. */
  name: string;
  maxCount: number;
  window: keyof typeof WINDOW_SECONDS;
  errorCode: ErrorCode;
}

export interface RateLimiter {
  /** Counts one event for `key`, and throws an `ApiError` if that exceeds the limit. */
  consume: (key: string) => Promise<void>;
}

export function createRateLimiter(
  database: Database,
  { name, maxCount, window, errorCode }: RateLimit,
): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: name,
    points: maxCount,
    duration: WINDOW_SECONDS[window],
  });

  return {
    async consume(key) {
      try {
        await limiter.consume(key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new ApiError(errorCode, `Exceeded the limit of ${maxCount} ${name} per ${window}`);
      }
    },
  };
}
