import { chunk } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import type { DailySummary } from './daily-summary';
import { addDays, countDaysBetween, getTrailingRange, type DateRange, type LocalDate } from './local-date';
import {
  calculateAverage,
  calculateStatistics,
  listCompletedDays,
  METRIC_SELECTORS,
  type MetricStatistics,
} from './metrics';
import { getLastElapsedDate, getPeriod } from './period';
import { KCAL_PER_KG } from './units';
import { calculateWeightPace } from './weight-trend';

export interface WeeklyBalance {
  startDate: LocalDate;
  balance: MetricStatistics | null;
  /** The week's average weight minus that of the week before. */
  weightChangeKg: number | null;
}

export interface WeightAgreement {
  averageBalanceKcal: number;
  expectedKgPerWeek: number;
  measuredKgPerWeek: number;
  /** How the measured pace relates to the expected one. */
  verdict: 'matching' | 'higher' | 'lower';
}

interface BalanceAndWeight {
  weeks: WeeklyBalance[];
  agreement: WeightAgreement | null;
}

const MIN_WEEK_COUNT = 4;
const MAX_WEEK_COUNT = 14;
const MIN_LOGGED_DAY_COUNT = 14;
/** Water weight alone changes the slope of a four-week trend by about this much. */
const PACE_TOLERANCE_KG_PER_WEEK = 0.2;

/** Returns the last 4 to 14 whole weeks that reach `dateRange`, after one more for the first weight change. */
export function getBalanceAndWeightRange(dateRange: DateRange, today: LocalDate): DateRange {
  const { endDate } = getPeriod('week', getLastElapsedDate(dateRange, addDays(today, -1)));
  const weekCount = Math.ceil((countDaysBetween(dateRange.startDate, endDate) + 1) / 7);
  return getTrailingRange(endDate, 7 * (1 + clamp(weekCount, MIN_WEEK_COUNT, MAX_WEEK_COUNT)));
}

function assessAgreement(days: readonly DailySummary[]): WeightAgreement | null {
  const balance = calculateStatistics(days, METRIC_SELECTORS.balance);
  const pace = calculateWeightPace(days);
  if (!pace || !balance || balance.dayCount < MIN_LOGGED_DAY_COUNT) return null;
  const expectedKgPerWeek = (7 * balance.average) / KCAL_PER_KG;
  const differenceKg = pace.kgPerWeek - expectedKgPerWeek;
  const direction = differenceKg > 0 ? 'higher' : 'lower';
  return {
    averageBalanceKcal: balance.average,
    expectedKgPerWeek,
    measuredKgPerWeek: pace.kgPerWeek,
    verdict: Math.abs(differenceKg) <= PACE_TOLERANCE_KG_PER_WEEK ? 'matching' : direction,
  };
}

/** `summaries` covers `getBalanceAndWeightRange`. Weeks with neither value are left out. */
export function analyzeBalanceAndWeight(summaries: readonly DailySummary[]): BalanceAndWeight {
  const completedDays = listCompletedDays(summaries);
  const weeks = chunk(completedDays, 7).flatMap((days, weekIndex, daysByWeek): WeeklyBalance[] => {
    const previousDays = daysByWeek[weekIndex - 1];
    const [firstDay] = days;
    if (!previousDays || !firstDay) return [];
    const weightKg = calculateAverage(days, 'weight');
    const previousWeightKg = calculateAverage(previousDays, 'weight');
    return [
      {
        startDate: firstDay.localDate,
        balance: calculateStatistics(days, METRIC_SELECTORS.balance),
        weightChangeKg: weightKg === null || previousWeightKg === null ? null : weightKg - previousWeightKg,
      },
    ];
  });
  return {
    weeks: weeks.filter(({ balance, weightChangeKg }) => balance !== null || weightChangeKg !== null),
    agreement: assessAgreement(completedDays.slice(7)),
  };
}
