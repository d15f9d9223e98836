import type { Source } from '@calorie-balance/contracts/ai-request';
import type { AskRequest, ReportRequest } from '@calorie-balance/contracts/answers';
import type {
  ExerciseEstimate,
  ExerciseEstimateRequest,
  MealEstimate,
  MealEstimateRequest,
} from '@calorie-balance/contracts/estimates';

export interface ProviderContext {
  /** Aborts at the deadline and when the client disconnects. */
  signal: AbortSignal;
  canSearchWeb: boolean;
  /** A pseudonym for the provider's abuse monitoring. */
  accountHash: string;
}

export interface ProviderResult<Output> {
  /** The response body, apart from `usage`. */
  output: Output;
  hasSearchedWeb: boolean;
}

/** Rejects with an `ApiError` when the provider fails or its output is unusable. */
export type ProviderMethod<Request, Output> = (
  request: Request,
  context: ProviderContext,
) => Promise<ProviderResult<Output>>;

export interface Answer {
  text: string;
  sources: Source[];
}

export interface EstimateProvider {
  estimateMeal: ProviderMethod<MealEstimateRequest, { estimate: MealEstimate; sources: Source[] }>;
  estimateExercise: ProviderMethod<ExerciseEstimateRequest, { estimate: ExerciseEstimate }>;
  generateReport: ProviderMethod<ReportRequest, Answer>;
}

export interface AskProvider {
  answerQuestion: ProviderMethod<AskRequest, Answer>;
}
