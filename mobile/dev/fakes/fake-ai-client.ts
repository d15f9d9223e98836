import type { Usage } from '@calorie-balance/contracts/account';
import type { AiRequest, Source } from '@calorie-balance/contracts/ai-request';
import { askRequestSchema, reportRequestSchema } from '@calorie-balance/contracts/answers';
import { ERROR_STATUS_CODES, type ErrorCode } from '@calorie-balance/contracts/errors';
import {
  exerciseEstimateRequestSchema,
  mealEstimateRequestSchema,
} from '@calorie-balance/contracts/estimates';
import type { ObjectSchema } from 'joi';
import type { AiClient, AiOperation } from '../../src/services/ai-client';
import type { ServerFailure } from '../../src/services/server-result';
import { buildCannedAnswer, buildCannedReport, listCannedSources } from './canned-answers';
import { buildCannedExerciseEstimate, buildCannedMealEstimate } from './canned-estimates';
import type { FakeServerDependencies } from './fake-account';

export interface FakeAiClient extends AiClient {
  /** Every request that could spend allowance, oldest first. */
  sentRequests: AiRequest[];
  /** Makes later requests fail until this is called with null. A `stalled` request waits to be cancelled. */
  setFailure: (failure: ServerFailure | 'stalled' | null) => void;
}

export function buildRejection(code: ErrorCode, usage?: Usage): ServerFailure {
  return { reason: 'rejected', httpStatus: ERROR_STATUS_CODES[code], error: { code, message: code, usage } };
}

function waitForCancellation(signal: AbortSignal): Promise<ServerFailure> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve({ reason: 'cancelled' })));
}

/** Validates and charges requests as the server does, and answers with canned text. */
export function createFakeAiClient({
  account,
  installationStore,
  network,
}: FakeServerDependencies): FakeAiClient {
  const sentRequests: AiRequest[] = [];
  const chargedRequestIds = new Set<string>();
  let injectedFailure: ServerFailure | 'stalled' | null = null;

  async function receiveRequest(
    request: AiRequest,
    schema: ObjectSchema,
    signal: AbortSignal,
  ): Promise<ServerFailure | null> {
    sentRequests.push(request);
    if (!network.isOnline()) return { reason: 'offline' };
    if ((await installationStore.readToken()) === null)
      await installationStore.writeToken('fake-installation-token');
    if (schema.validate(request, { convert: false }).error) return buildRejection('invalid_request');
    if (injectedFailure) return injectedFailure === 'stalled' ? waitForCancellation(signal) : injectedFailure;
    const isCharged = chargedRequestIds.has(request.requestId) || account.chargeRequest();
    if (!isCharged) return buildRejection('allowance_exhausted', account.getStatus().usage);
    chargedRequestIds.add(request.requestId);
    return null;
  }

  function createOperation<Request extends AiRequest, Content>(
    schema: ObjectSchema<Request>,
    buildContent: (request: Request) => Content,
  ): AiOperation<Request, Content & { usage: Usage }> {
    return async (request, signal) => {
      const failure = await receiveRequest(request, schema, signal);
      if (failure) return { status: 'failed', ...failure };
      return { status: 'succeeded', value: { ...buildContent(request), usage: account.getStatus().usage } };
    };
  }

  function listSources({ language }: AiRequest): Source[] {
    return account.getStatus().entitlement.plan === 'free' ? [] : listCannedSources(language);
  }

  return {
    estimateMeal: createOperation(mealEstimateRequestSchema, (request) => ({
      estimate: buildCannedMealEstimate(request),
      sources: listSources(request),
    })),
    estimateExercise: createOperation(exerciseEstimateRequestSchema, (request) => ({
      estimate: buildCannedExerciseEstimate(request),
    })),
    generateReport: createOperation(reportRequestSchema, (request) => ({
      text: buildCannedReport(request),
      sources: [],
    })),
    askQuestion: createOperation(askRequestSchema, (request) => ({
      text: buildCannedAnswer(request),
      sources: listSources(request),
    })),
    getUsage: async () =>
      network.isOnline()
        ? { status: 'succeeded', value: account.getStatus() }
        : { status: 'failed', reason: 'offline' },
    sentRequests,
    setFailure(failure) {
      injectedFailure = failure;
    },
  };
}
