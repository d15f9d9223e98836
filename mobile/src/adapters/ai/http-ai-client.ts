import { accountStatusSchema } from '@calorie-balance/contracts/account';
import { answerResponseSchema } from '@calorie-balance/contracts/answers';
import {
  exerciseEstimateResponseSchema,
  mealEstimateResponseSchema,
} from '@calorie-balance/contracts/estimates';
import { API_PATHS } from '@calorie-balance/contracts/routes';
import type { ObjectSchema } from 'joi';
import type { AiClient, AiOperation } from '../../services/ai-client';
import type { ApiClient } from '../api-client';

export function createHttpAiClient({ sendRequest }: ApiClient): AiClient {
  function createOperation<Response>(
    path: string,
    responseSchema: ObjectSchema<Response>,
  ): AiOperation<object, Response> {
    return (body, signal) => sendRequest({ path, body, responseSchema, signal });
  }

  return {
    estimateMeal: createOperation(API_PATHS.mealEstimate, mealEstimateResponseSchema),
    estimateExercise: createOperation(API_PATHS.exerciseEstimate, exerciseEstimateResponseSchema),
    generateReport: createOperation(API_PATHS.report, answerResponseSchema),
    askQuestion: createOperation(API_PATHS.ask, answerResponseSchema),
    getUsage: () => sendRequest({ path: API_PATHS.usage, responseSchema: accountStatusSchema }),
  };
}
