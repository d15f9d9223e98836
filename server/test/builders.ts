import { randomUUID } from 'node:crypto';
import type { AskRequest, ReportRequest } from '@calorie-balance/contracts/answers';
import type {
  ExerciseEstimateRequest,
  MealEstimate,
  MealEstimateRequest,
} from '@calorie-balance/contracts/estimates';
import type { PurchaseRequest } from '@calorie-balance/contracts/purchases';
import type { DayTotals, RecordSummary } from '@calorie-balance/contracts/summaries';
import type { ProviderContext } from '../src/ai/providers';

const DAY_MS = 86_400_000;
/** Noon in Tokyo. */
export const START_TIME = Date.parse('2026-06-01T03:00:00Z');

export function getTimeAfterDays(dayCount: number): number {
  return START_TIME + dayCount * DAY_MS;
}

export const RAMEN_ESTIMATE: MealEstimate = {
  name: 'Ramen',
  kcal: 520,
  proteinG: 22,
  fatG: 15,
  carbG: 74,
  saltG: 6.2,
  confidence: 'high',
};

export function buildSummary(
  days: DayTotals[] = [{ date: '2026-05-31', intakeKcal: 1850, balanceKcal: -70 }],
): RecordSummary {
  return {
    weightUnit: 'kg',
    goals: { intakeKcal: 2000, balanceKcal: -300, targetWeightKg: 65, saltG: 7.5 },
    days,
  };
}

export function buildMealRequest(overrides: Partial<MealEstimateRequest> = {}): MealEstimateRequest {
  return { requestId: randomUUID(), language: 'en', description: 'Ramen', comments: [], ...overrides };
}

export function buildExerciseRequest(
  overrides: Partial<ExerciseEstimateRequest> = {},
): ExerciseEstimateRequest {
  return {
    requestId: randomUUID(),
    language: 'en',
    name: 'Running',
    durationMinutes: 30,
    weightKg: 70,
    ...overrides,
  };
}

export function buildReportRequest(summary = buildSummary()): ReportRequest {
  return {
    requestId: randomUUID(),
    language: 'en',
    report: { ...summary, periodSize: 'month', startDate: '2026-05-01', endDate: '2026-05-31' },
  };
}

export function buildAskRequest(overrides: Partial<AskRequest> = {}): AskRequest {
  return {
    requestId: randomUUID(),
    language: 'en',
    summary: buildSummary(),
    messages: [{ role: 'user', text: 'How was my week?' }],
    ...overrides,
  };
}

export function buildProviderContext(overrides: Partial<ProviderContext> = {}): ProviderContext {
  return {
    signal: new AbortController().signal,
    canSearchWeb: false,
    accountHash: 'account-hash',
    ...overrides,
  };
}

/** A purchase in the format of dev/fake-stores.ts. `expiresAt` is null for a point pack. */
export function buildFakePurchase(productId: string, expiresAt: number | null): PurchaseRequest {
  const transaction = {
    transactionId: productId,
    originalTransactionId: 'buyer',
    productId,
    purchasedAt: START_TIME,
    expiresAt,
    isTrial: false,
  };
  return { store: 'appStore', productId, purchaseToken: JSON.stringify(transaction) };
}
