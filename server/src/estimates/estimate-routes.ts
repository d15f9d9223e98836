import {
  answerResponseSchema,
  reportRequestSchema,
  type AnswerResponse,
  type ReportRequest,
} from '@calorie-balance/contracts/answers';
import {
  exerciseEstimateRequestSchema,
  exerciseEstimateResponseSchema,
  mealEstimateRequestSchema,
  mealEstimateResponseSchema,
  type ExerciseEstimateRequest,
  type ExerciseEstimateResponse,
  type MealEstimateRequest,
  type MealEstimateResponse,
} from '@calorie-balance/contracts/estimates';
import { API_PATHS } from '@calorie-balance/contracts/routes';
import type { FastifyInstance } from 'fastify';
import type { AiRequestRunner } from '../ai/ai-request-runner';
import type { EstimateProvider } from '../ai/providers';
import { compileSummaryValidator } from '../http/summary-validator';
import { BODY_LIMIT_BYTES } from '../limits/limits';

export function registerEstimateRoutes(
  server: FastifyInstance,
  provider: EstimateProvider,
  runAiRequest: AiRequestRunner,
): void {
  server.post<{ Body: MealEstimateRequest; Reply: MealEstimateResponse }>(
    API_PATHS.mealEstimate,
    {
      bodyLimit: BODY_LIMIT_BYTES.mealEstimate,
      schema: { body: mealEstimateRequestSchema, response: { 200: mealEstimateResponseSchema } },
    },
    (request, reply) => runAiRequest(request.body, reply, provider.estimateMeal, { supportsWebSearch: true }),
  );

  server.post<{ Body: ExerciseEstimateRequest; Reply: ExerciseEstimateResponse }>(
    API_PATHS.exerciseEstimate,
    { schema: { body: exerciseEstimateRequestSchema, response: { 200: exerciseEstimateResponseSchema } } },
    (request, reply) => runAiRequest(request.body, reply, provider.estimateExercise),
  );

  server.post<{ Body: ReportRequest; Reply: AnswerResponse }>(
    API_PATHS.report,
    {
      validatorCompiler: compileSummaryValidator,
      schema: { body: reportRequestSchema, response: { 200: answerResponseSchema } },
    },
    (request, reply) => runAiRequest(request.body, reply, provider.generateReport),
  );
}
