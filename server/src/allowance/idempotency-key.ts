import { createHmac } from 'node:crypto';
import type { AiRequest } from '@calorie-balance/contracts/ai-request';

/**
 * Identifies a request by its ID and its input, so that a charged ID cannot pay for other input. `days`
 * is left out because today's totals grow between retries. The HMAC key is the installation's token,
 * which the database does not hold, so a stored key reveals nothing about the input.
 */
export function calculateIdempotencyKey(token: string, body: AiRequest): string {
  const input = JSON.stringify(body, (key, value: unknown) => (key === 'days' ? undefined : value));
  return createHmac('sha256', token).update(input).digest('base64url');
}
