import type { DailySummary } from './daily-summary';

/** Returns a day's value, or null where charts show a gap. */
export type MetricSelector = (summary: DailySummary) => number | null;

/** An estimate alone is not data: the day needs a meal, an exercise or a health store value. */
function hasExpenditureData({ meals, activeKcal, resting }: DailySummary): boolean {
  return meals.mealCount > 0 || activeKcal > 0 || resting.source === 'health';
}

export const METRIC_SELECTORS = {
  balance: (day) => (day.isLogged ? day.balanceKcal : null),
  intake: (day) => (day.isLogged ? day.intakeKcal : null),
  expenditure: (day) => (hasExpenditureData(day) ? day.expenditureKcal : null),
  restingEnergy: (day) => (hasExpenditureData(day) ? day.resting.kcal : null),
  activeEnergy: (day) => (hasExpenditureData(day) ? day.activeKcal : null),
  protein: (day) => (day.isLogged ? day.meals.protein.grams : null),
  fat: (day) => (day.isLogged ? day.meals.fat.grams : null),
  carb: (day) => (day.isLogged ? day.meals.carb.grams : null),
  salt: (day) => (day.isLogged ? day.meals.salt.grams : null),
  weight: (day) => day.weightKg,
  bodyFat: (day) => day.bodyFatPercent,
  steps: (day) => day.stepCount,
  sleep: (day) => day.sleepMinutes,
  water: (day) => day.waterMl,
} satisfies Record<string, MetricSelector>;

export type Metric = keyof typeof METRIC_SELECTORS;

export interface MetricStatistics {
  total: number;
  average: number;
  dayCount: number;
  /** True if only today has a value. Show the result as "Today so far", not as an average. */
  isTodayOnly: boolean;
}

export function listCompletedDays(summaries: readonly DailySummary[]): DailySummary[] {
  return summaries.filter(({ isToday }) => !isToday);
}

/** Returns the days that count for a metric: completed days with a value or, without any, today. */
export function listCountedDays(
  summaries: readonly DailySummary[],
  selectValue: MetricSelector,
): DailySummary[] {
  const daysWithValue = summaries.filter((summary) => selectValue(summary) !== null);
  return daysWithValue.length === 1 ? daysWithValue : listCompletedDays(daysWithValue);
}

/** Returns null if no day has a value. */
export function calculateStatistics(
  summaries: readonly DailySummary[],
  selectValue: MetricSelector,
): MetricStatistics | null {
  const countedDays = listCountedDays(summaries, selectValue);
  const [firstDay] = countedDays;
  if (firstDay === undefined) return null;
  const total = countedDays.reduce((sum, summary) => sum + (selectValue(summary) ?? 0), 0);
  return {
    total,
    average: total / countedDays.length,
    dayCount: countedDays.length,
    isTodayOnly: firstDay.isToday,
  };
}

export function calculateAverage(summaries: readonly DailySummary[], metric: Metric): number | null {
  return calculateStatistics(summaries, METRIC_SELECTORS[metric])?.average ?? null;
}
