import { MAX_MESSAGE_COUNT } from '@calorie-balance/contracts/answers';
import type { FastifySchemaCompiler } from 'fastify';
import type { Schema, ValidationError, ValidationErrorItem } from 'joi';
import { ApiError } from './api-error';

/** joi's own messages quote the rejected value, and the path of an unknown key ends in user input. */
function describeViolation({ path, type, context }: ValidationErrorItem): string {
  const knownPath = type === 'object.unknown' ? path.slice(0, -1) : path;
  const limit = typeof context?.limit === 'number' ? ` (limit ${context.limit})` : '';
  return `${['body', ...knownPath].join('.')} violates ${type}${limit}`;
}

function convertValidationError({ details }: ValidationError): ApiError {
  if (details.some(({ path, type }) => path[0] === 'messages' && type === 'array.max')) {
    return new ApiError('too_many_messages', `body.messages must have at most ${MAX_MESSAGE_COUNT} items`);
  }
  return new ApiError('invalid_request', details.map(describeViolation).join(', '));
}

export const compileValidator: FastifySchemaCompiler<Schema> = ({ schema }) => {
  const bodySchema = schema.required().strict();
  return (body) => {
    const { error, value } = bodySchema.validate(body);
    return error ? { error: convertValidationError(error) } : { value };
  };
};
