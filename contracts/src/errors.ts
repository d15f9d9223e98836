import Joi from 'joi';
import { usageSchema, type Usage } from './account';

/** The HTTP status of each error code. */
export const ERROR_STATUS_CODES = {
  invalid_request: 400,
  too_many_messages: 400,
  unauthorized: 401,
  not_found: 404,
  installation_exists: 409,
  request_in_progress: 409,
  body_too_large: 413,
  estimate_failed: 422,
  no_food_found: 422,
  answer_refused: 422,
  invalid_purchase: 422,
  allowance_exhausted: 429,
  too_many_attempts: 429,
  too_many_registrations: 429,
  internal_error: 500,
  provider_unavailable: 502,
  store_unavailable: 502,
  daily_spend_exceeded: 503,
  database_unavailable: 503,
  deadline_exceeded: 504,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

export interface ErrorResponse {
  /** An `ErrorCode`. A client must accept codes that a later server adds. */
  code: string;
  message: string;
  /** Present with `allowance_exhausted`. */
  usage?: Usage;
}

export const errorResponseSchema = Joi.object<ErrorResponse, true>({
  code: Joi.string().required(),
  message: Joi.string().required(),
  usage: usageSchema,
});
