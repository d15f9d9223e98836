import type { FastifyRequest } from 'fastify';

// A type alias, unlike an interface, satisfies the index signature that Fastify requires.
type SerializedError = {
  type: string;
  message: string;
  stack: string;
  code?: unknown;
  status?: unknown;
  cause?: SerializedError;
};

function extractStackFrames({ stack = '', message }: Error): string {
  return stack
    .split('\n')
    .filter((line) => line.startsWith('    at ') && !message.includes(line))
    .join('\n');
}

/** Copies an allowlist of properties. Library messages quote prompts, SQL parameters and purchase tokens. */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '[redacted]', stack: '' };
  return {
    type: error.constructor.name,
    message: '[redacted]',
    stack: extractStackFrames(error),
    code: 'code' in error ? error.code : undefined,
    status: 'status' in error ? error.status : undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Logs the route pattern instead of the URL and the client's address. */
export function serializeRequest(request: FastifyRequest): { method: string; route?: string } {
  return { method: request.method, route: request.routeOptions.url };
}
