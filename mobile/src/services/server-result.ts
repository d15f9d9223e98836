import type { ErrorResponse } from '@calorie-balance/contracts/errors';

export type ServerFailure =
  | { reason: 'offline' | 'timeout' | 'cancelled' | 'invalidResponse' }
  /** `error` is null if the body is not the API's, as from a proxy. */
  | { reason: 'rejected'; httpStatus: number; error: ErrorResponse | null };

export type ServerResult<Value> =
  { status: 'succeeded'; value: Value } | ({ status: 'failed' } & ServerFailure);
