import { ERROR_STATUS_CODES, type ErrorResponse } from '@calorie-balance/contracts/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isConnectionError } from '../database/connection-errors';
import { ApiError } from './api-error';

function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error.statusCode === 413) {
    return new ApiError('body_too_large', `The body exceeds ${request.routeOptions.bodyLimit} bytes`);
  }
  if (error.statusCode === 400 || error.statusCode === 415) {
    return new ApiError(
      'invalid_request',
      'The URL must be well-formed and the body must be application/json',
    );
  }
  if (isConnectionError(error)) {
    return new ApiError('database_unavailable', 'The database is unavailable', { cause: error });
  }
  return new ApiError('internal_error', 'Unexpected server error', { cause: error });
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = error instanceof ApiError ? error : convertToApiError(error, request);
  const { code, message, usage } = apiError;
  const statusCode = ERROR_STATUS_CODES[code];
  const hasClientDisconnected = code === 'deadline_exceeded' && reply.raw.destroyed;
  const logLevel = statusCode >= 500 && !hasClientDisconnected ? 'error' : 'info';
  request.log[logLevel]({ code, err: apiError.cause }, message);
  void reply.code(statusCode).send({ code, message, usage } satisfies ErrorResponse);
}
