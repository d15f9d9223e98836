import type { ErrorCode } from '@calorie-balance/contracts/errors';
import type { ServerFailure } from './server-result';

/** The failures that the user can retry. Each has its own message. */
export type AiFailure =
  | 'unreachable'
  | 'timeout'
  | 'cancelled'
  | 'serverError'
  | 'inProgress'
  | 'rateLimited'
  | 'estimateFailed'
  | 'noFood'
  | 'refused';

type Classification = AiFailure | 'limitReached';

const FAILURES_BY_REASON = {
  offline: 'unreachable',
  timeout: 'timeout',
  cancelled: 'cancelled',
  invalidResponse: 'estimateFailed',
} as const;

const FAILURES_BY_CODE: ReadonlyMap<string | undefined, Classification> = new Map<ErrorCode, Classification>([
  ['allowance_exhausted', 'limitReached'],
  ['request_in_progress', 'inProgress'],
  ['estimate_failed', 'estimateFailed'],
  ['no_food_found', 'noFood'],
  ['answer_refused', 'refused'],
]);

const FAILURES_BY_HTTP_STATUS: Record<number, AiFailure> = { 429: 'rateLimited', 504: 'timeout' };

export function classifyAiFailure(failure: ServerFailure): Classification {
  if (failure.reason !== 'rejected') return FAILURES_BY_REASON[failure.reason];
  return (
    FAILURES_BY_CODE.get(failure.error?.code) ?? FAILURES_BY_HTTP_STATUS[failure.httpStatus] ?? 'serverError'
  );
}
