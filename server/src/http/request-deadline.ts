import type { FastifyReply } from 'fastify';
import { ApiError } from './api-error';

/**
 * Runs `runTask` with a signal that aborts `deadlineMs` after the request arrived, or when the client
 * disconnects. Fastify's `handlerTimeout` and `request.signal` are both wrong for a request with a body.
 */
export async function runWithDeadline<Result>(
  reply: FastifyReply,
  deadlineMs: number,
  runTask: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const { signal } = controller;
  const abortTask = (message: string): void => controller.abort(new ApiError('deadline_exceeded', message));
  const handleDisconnect = (): void => abortTask('The client disconnected before the response');
  const remainingMs = Math.max(0, Math.round(deadlineMs - reply.elapsedTime));
  const timeoutId = setTimeout(abortTask, remainingMs, `No result within ${deadlineMs} ms`);
  reply.raw.once('close', handleDisconnect);
  if (reply.raw.destroyed) handleDisconnect();

  try {
    signal.throwIfAborted();
    const result = await runTask(signal);
    signal.throwIfAborted();
    return result;
  } catch (error) {
    // Each SDK reports an abort with a different error class.
    throw signal.aborted ? signal.reason : error;
  } finally {
    clearTimeout(timeoutId);
    reply.raw.off('close', handleDisconnect);
  }
}
