import type { Usage } from '@calorie-balance/contracts/account';
import type { AiRequest } from '@calorie-balance/contracts/ai-request';
import type { FastifyReply } from 'fastify';
import { calculateAccountStatus } from '../allowance/accounts';
import { calculateIdempotencyKey } from '../allowance/idempotency-key';
import { MAX_REPEAT_COUNT, reserveAllowance, type ReservationRefusal } from '../allowance/reserve-allowance';
import { chargeReservation, releaseReservation, releaseWebSearch } from '../allowance/settle-reservation';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { runWithDeadline } from '../http/request-deadline';
import { calculateSha256 } from '../installations/installations';
import { createRateLimiter } from '../limits/rate-limiter';
import { createSpendLimiter, getSpendTier } from '../limits/spend-limiter';
import type { ProviderMethod } from './providers';

/** Applies the limits, reserves allowance, calls the provider, and charges only if that succeeds. */
export type AiRequestRunner = <Body extends AiRequest, Output>(
  body: Body,
  reply: FastifyReply,
  callProvider: ProviderMethod<Body, Output>,
  options?: { supportsWebSearch: boolean },
) => Promise<Output & { usage: Usage }>;

function createRefusalError(reason: ReservationRefusal, usage: Usage): ApiError {
  switch (reason) {
    case 'exhausted':
      // `usage` was read at authentication, possibly before concurrent requests spent the remainder.
      return new ApiError(
        'allowance_exhausted',
        `The daily allowance of ${usage.allowance} and all points are used`,
        {
          usage: { ...usage, used: usage.allowance, points: 0 },
        },
      );
    case 'inProgress':
      return new ApiError('request_in_progress', 'A request with this requestId is still running');
    case 'repeatLimitReached':
      return new ApiError(
        'too_many_attempts',
        `A requestId can be repeated at most ${MAX_REPEAT_COUNT} times`,
      );
  }
}

export function createAiRequestRunner(dependencies: ServerDependencies): AiRequestRunner {
  const { database, limits, getNow } = dependencies;
  const spendLimiter = createSpendLimiter(dependencies);
  const attemptLimiter = createRateLimiter(database, {
    name: 'AI attempts',
    maxCount: limits.attemptsPerHour,
    window: 'hour',
    errorCode: 'too_many_attempts',
  });

  return async (body, reply, callProvider, options) => {
    const { id: installationId, token, account } = reply.request.installation;
    await attemptLimiter.consume(installationId);

    const accountStatus = calculateAccountStatus(account, getNow());
    const idempotencyKey = calculateIdempotencyKey(token, body);
    const offersWebSearch = options?.supportsWebSearch && accountStatus.entitlement.plan !== 'free';
    const reservation = await reserveAllowance(database, {
      accountId: account.id,
      idempotencyKey,
      allowance: accountStatus.usage.allowance,
      webSearchLimit: offersWebSearch ? limits.webSearchesPerDay : 0,
      now: getNow(),
    });
    if (reservation.status === 'refused') throw createRefusalError(reservation.reason, accountStatus.usage);

    try {
      await spendLimiter.consume(getSpendTier(accountStatus, account.isSandbox));
      const { canSearchWeb } = reservation;
      const { output, hasSearchedWeb } = await runWithDeadline(reply, limits.aiDeadlineMs, (signal) =>
        callProvider(body, { signal, canSearchWeb, accountHash: calculateSha256(account.id) }),
      );
      if (canSearchWeb && !hasSearchedWeb) await releaseWebSearch(database, idempotencyKey);
      const chargedAccount = await chargeReservation(database, idempotencyKey);
      return { ...output, usage: calculateAccountStatus(chargedAccount ?? account, getNow()).usage };
    } catch (error) {
      await releaseReservation(database, idempotencyKey);
      throw error;
    }
  };
}
