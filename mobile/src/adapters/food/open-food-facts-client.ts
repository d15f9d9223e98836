import { MS_PER_MINUTE } from '../../domain/local-date';
import type { Clock } from '../../services/clock';
import type { ProductDatabase } from '../../services/product-database';
import { parseProductResponse, PRODUCT_FIELD_NAMES } from './open-food-facts-product';

/** Version 3.5 replaces `nutriments` with a structure that is still under development. */
const PRODUCT_PATH = '/api/v3.4/product';
/** The documented limit on product reads from one IP address. Exceeding it risks a ban. */
const MAX_REQUESTS_PER_MINUTE = 15;
/** The API answers 503 when its global limit is reached. */
const RATE_LIMIT_STATUSES = [429, 503];
const DEFAULT_REQUEST_TIMEOUT_MS = 10_000;

interface OpenFoodFactsOptions {
  baseUrl: string;
  appVersion: string;
  contactEmail: string | undefined;
  clock: Pick<Clock, 'getNow'>;
  requestTimeoutMs?: number;
}

export function createOpenFoodFactsClient({
  baseUrl,
  appVersion,
  contactEmail,
  clock,
  requestTimeoutMs = DEFAULT_REQUEST_TIMEOUT_MS,
}: OpenFoodFactsOptions): ProductDatabase {
  const headers = { 'user-agent': `CalorieBalance/${appVersion} (${contactEmail ?? 'development build'})` };
  let requestTimes: number[] = [];

  function reserveRequest(): boolean {
    const nowMs = clock.getNow().getTime();
    // The absolute difference keeps a clock that was set back from blocking lookups.
    requestTimes = requestTimes.filter((timeMs) => Math.abs(nowMs - timeMs) < MS_PER_MINUTE);
    if (requestTimes.length >= MAX_REQUESTS_PER_MINUTE) return false;
    requestTimes.push(nowMs);
    return true;
  }

  return {
    async lookUpProduct(barcode, language) {
      if (!reserveRequest()) return { status: 'failed', reason: 'rateLimited' };
      const url = `${baseUrl}${PRODUCT_PATH}/${encodeURIComponent(barcode)}?fields=${PRODUCT_FIELD_NAMES.join(',')}`;
      const controller = new AbortController();
      const timeoutId = setTimeout(() => controller.abort(), requestTimeoutMs);
      try {
        const response = await fetch(url, { headers, credentials: 'omit', signal: controller.signal });
        if (response.status === 404) return { status: 'notFound' };
        if (RATE_LIMIT_STATUSES.includes(response.status)) return { status: 'failed', reason: 'rateLimited' };
        if (!response.ok) return { status: 'failed', reason: 'unavailable' };
        return parseProductResponse(JSON.parse(await response.text()), language);
      } catch (error) {
        if (controller.signal.aborted) return { status: 'failed', reason: 'timeout' };
        return { status: 'failed', reason: error instanceof SyntaxError ? 'unavailable' : 'offline' };
      } finally {
        clearTimeout(timeoutId);
      }
    },
  };
}
