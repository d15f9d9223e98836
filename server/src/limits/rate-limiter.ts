import type { ErrorCode } from '@calorie-balance/contracts/errors';
import { getTableName } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { createBatcher } from '../database/create-batcher';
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

  /** Adds `eventCount` to the counter of `key`, and returns its previous value. */
  async function incrementCounter(key: string, eventCount: number): Promise<number> {
    // Unlike `consume`, `penalty` also resolves past the limit.
    const { consumedPoints } = await limiter.penalty(key, eventCount);
    return consumedPoints - eventCount;
  }

  // Concurrent events of one key share a write. Each receives the count that its own write would return.
  const countEvent = createBatcher(async (keys: readonly string[]) => {
    const countsByKey = new Map<string, number>();
    await Promise.all(
      uniq(keys).map(async (key) => {
        const eventCount = keys.filter((otherKey) => otherKey === key).length;
        countsByKey.set(key, await incrementCounter(key, eventCount));
      }),
    );
    return keys.map((key) => {
      const count = (countsByKey.get(key) ?? 0) + 1;
      countsByKey.set(key, count);
      return count;
    });
  });

  return {
    async consume(key) {
      if ((await countEvent(key)) > maxCount) {
        throw new ApiError(errorCode, `Exceeded the limit of ${maxCount} ${name} per ${window}`);
      }
    },
  };
}
