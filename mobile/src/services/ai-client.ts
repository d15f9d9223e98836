import type { AccountStatus } from '@calorie-balance/contracts/account';
import type { AnswerResponse, AskRequest, ReportRequest } from '@calorie-balance/contracts/answers';
import type {
  ExerciseEstimateRequest,
  ExerciseEstimateResponse,
  MealEstimateRequest,
  MealEstimateResponse,
} from '@calorie-balance/contracts/estimates';
import type { ServerResult } from './server-result';

/** Spends allowance if it succeeds. Aborting `signal` cancels the request. */
export type AiOperation<Request, Response> = (
  request: Request,
  signal: AbortSignal,
) => Promise<ServerResult<Response>>;

export interface AiClient {
  estimateMeal: AiOperation<MealEstimateRequest, MealEstimateResponse>;
  estimateExercise: AiOperation<ExerciseEstimateRequest, ExerciseEstimateResponse>;
  generateReport: AiOperation<ReportRequest, AnswerResponse>;
  askQuestion: AiOperation<AskRequest, AnswerResponse>;
  getUsage: () => Promise<ServerResult<AccountStatus>>;
}
