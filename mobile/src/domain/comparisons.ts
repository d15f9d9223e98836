import { mean } from 'es-toolkit/math';
import type { DailySummary } from './daily-summary';
import { addDays, countDaysBetween, type DateRange, type LocalDate } from './local-date';
import { calculateAverage, listCompletedDays, METRIC_SELECTORS, type Metric } from './metrics';
import { getLastElapsedDate, getPeriod, shiftPeriod, type Period } from './period';
import { roundTo } from './rounding';

export interface ComparedDays {
  currentDays: DailySummary[];
  baselineDays: DailySummary[];
}

export interface ComparedRanges {
  current: DateRange;
  previous: DateRange;
}

/** A value is null if none of its days is logged. */
export interface DayComparison {
  localDate: LocalDate;
  balanceKcal: number | null;
  baselineKcal: number | null;
}

/** Whole numbers, so that the displayed difference is that of the displayed averages. */
interface ComparedAverages {
  current: number;
  baseline: number;
  difference: number;
}

export const BASELINE_WEEK_COUNT = 4;
const BASELINE_DAY_COUNT = 7 * BASELINE_WEEK_COUNT;

/** Comparisons exist for weeks and months: a day maps to its week, a longer period to its latest month. */
export function getComparablePeriod(period: Period, today: LocalDate): Period & { size: 'week' | 'month' } {
  const size = period.size === 'day' || period.size === 'week' ? 'week' : 'month';
  return { ...getPeriod(size, getLastElapsedDate(period, today)), size };
}

/** Returns equally many completed days from the start of `period` and of the one before, or null if none. */
export function getComparedRanges(period: Period, today: LocalDate): ComparedRanges | null {
  const previousPeriod = shiftPeriod(period, -1);
  const lastDayIndex = Math.min(
    countDaysBetween(period.startDate, today) - 1,
    countDaysBetween(period.startDate, period.endDate),
    countDaysBetween(previousPeriod.startDate, previousPeriod.endDate),
  );
  if (lastDayIndex < 0) return null;
  const getRange = ({ startDate }: Period): DateRange => ({
    startDate,
    endDate: addDays(startDate, lastDayIndex),
  });
  return { current: getRange(period), previous: getRange(previousPeriod) };
}

function listCompletedDaysInRange(
  summaries: readonly DailySummary[],
  { startDate, endDate }: DateRange,
): DailySummary[] {
  return listCompletedDays(summaries).filter(
    ({ localDate }) => localDate >= startDate && localDate <= endDate,
  );
}

/** Returns `dateRange` with the four weeks before it. */
export function extendByBaseline({ startDate, endDate }: DateRange): DateRange {
  return { startDate: addDays(startDate, -BASELINE_DAY_COUNT), endDate };
}

function listBaselineDays(summaries: readonly DailySummary[], localDate: LocalDate): DailySummary[] {
  return listCompletedDaysInRange(summaries, {
    startDate: addDays(localDate, -BASELINE_DAY_COUNT),
    endDate: addDays(localDate, -1),
  });
}

function isSameWeekday(first: DailySummary, second: DailySummary): boolean {
  return countDaysBetween(first.localDate, second.localDate) % 7 === 0;
}

/** An unfinished week is compared with the same weekdays only. `summaries` covers `extendByBaseline(period)`. */
export function selectFourWeekComparison(summaries: readonly DailySummary[], period: Period): ComparedDays {
  const currentDays = listCompletedDaysInRange(summaries, period);
  const baselineDays = listBaselineDays(summaries, period.startDate).filter(
    (baselineDay) => period.size !== 'week' || currentDays.some((day) => isSameWeekday(baselineDay, day)),
  );
  return { currentDays, baselineDays };
}

/** Expenditure covers logged days only, so that intake minus expenditure is the balance. */
function calculateComparedAverage(days: readonly DailySummary[], metric: Metric): number | null {
  const includedDays = metric === 'expenditure' ? days.filter(({ isLogged }) => isLogged) : days;
  return calculateAverage(includedDays, metric);
}

/** Returns null unless both sides have a value. */
export function compareAverages(
  { currentDays, baselineDays }: ComparedDays,
  metric: Metric,
): ComparedAverages | null {
  const currentAverage = calculateComparedAverage(currentDays, metric);
  const baselineAverage = calculateComparedAverage(baselineDays, metric);
  if (currentAverage === null || baselineAverage === null) return null;
  const current = roundTo(currentAverage, 0);
  const baseline = roundTo(baselineAverage, 0);
  return { current, baseline, difference: current - baseline };
}

/**
 * Pairs each completed day with the average of the four preceding same weekdays.
 * `summaries` covers `extendByBaseline(dateRange)`.
 */
export function compareWithSameWeekdays(
  summaries: readonly DailySummary[],
  dateRange: DateRange,
): DayComparison[] {
  return listCompletedDaysInRange(summaries, dateRange).map((day) => {
    const sameWeekdays = listBaselineDays(summaries, day.localDate).filter((other) =>
      isSameWeekday(other, day),
    );
    return {
      localDate: day.localDate,
      balanceKcal: METRIC_SELECTORS.balance(day),
      baselineKcal: calculateAverage(sameWeekdays, 'balance'),
    };
  });
}

/** Averages over the days that have both values. Returns null if there is none. */
export function calculateAverageDifferenceKcal(comparisons: readonly DayComparison[]): number | null {
  const differences = comparisons.flatMap(({ balanceKcal, baselineKcal }) =>
    balanceKcal === null || baselineKcal === null ? [] : [balanceKcal - baselineKcal],
  );
  return differences.length === 0 ? null : mean(differences);
}
