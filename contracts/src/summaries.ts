import Joi from 'joi';

const MAX_SUMMARY_DAY_COUNT = 31;

/** One day's totals. A value that is unknown is omitted, never 0. There are no food names. */
export interface DayTotals {
  date: string;
  /** True for today, whose totals are still growing. */
  isPartial?: boolean;
  intakeKcal?: number;
  activeKcal?: number;
  restingKcal?: number;
  isRestingEstimated?: boolean;
  balanceKcal?: number;
  proteinG?: number;
  fatG?: number;
  carbG?: number;
  saltG?: number;
  weightKg?: number;
  stepCount?: number;
  sleepMinutes?: number;
  waterMl?: number;
}

export interface SummaryGoals {
  intakeKcal: number;
  balanceKcal: number;
  targetWeightKg: number;
  saltG: number;
}

export interface RecordSummary {
  /** The unit in which the answer states weights. The summary itself is always in kg. */
  weightUnit: 'kg' | 'lb';
  goals: SummaryGoals;
  days: DayTotals[];
}

export interface ReportSummary extends RecordSummary {
  periodSize: 'day' | 'week' | 'month';
  startDate: string;
  endDate: string;
}

const dateSchema = Joi.string().pattern(/^\d{4}-\d{2}-\d{2}$/, 'YYYY-MM-DD');
const amountSchema = Joi.number().min(0);

const dayTotalsSchema = Joi.object<DayTotals, true>({
  date: dateSchema.required(),
  isPartial: Joi.boolean(),
  intakeKcal: amountSchema,
  activeKcal: amountSchema,
  restingKcal: amountSchema,
  isRestingEstimated: Joi.boolean(),
  balanceKcal: Joi.number(),
  proteinG: amountSchema,
  fatG: amountSchema,
  carbG: amountSchema,
  saltG: amountSchema,
  weightKg: amountSchema,
  stepCount: amountSchema,
  sleepMinutes: amountSchema,
  waterMl: amountSchema,
});

const recordSummaryKeys = {
  weightUnit: Joi.string().valid('kg', 'lb').required(),
  goals: Joi.object<SummaryGoals, true>({
    intakeKcal: amountSchema.required(),
    balanceKcal: Joi.number().required(),
    targetWeightKg: amountSchema.required(),
    saltG: amountSchema.required(),
  }).required(),
  days: Joi.array().items(dayTotalsSchema).max(MAX_SUMMARY_DAY_COUNT).required(),
};

export const recordSummarySchema = Joi.object<RecordSummary>(recordSummaryKeys);

export const reportSummarySchema = Joi.object<ReportSummary>({
  ...recordSummaryKeys,
  periodSize: Joi.string().valid('day', 'week', 'month').required(),
  startDate: dateSchema.required(),
  endDate: dateSchema.required(),
});
