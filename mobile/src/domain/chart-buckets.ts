import type { DailySummary } from './daily-summary';
import { addDays, countDaysBetween, type DateRange } from './local-date';
import { getPeriod, type Period, type PeriodSize } from './period';

/** The days that one bar or point of a chart stands for. */
export interface Bucket extends DateRange {
  /** The number of calendar days, including those after today. */
  dayCount: number;
  /** Empty if the bucket starts after today. */
  summaries: readonly DailySummary[];
}

export interface PeriodData {
  period: Period;
  summaries: readonly DailySummary[];
  buckets: readonly Bucket[];
}

export interface PositionedDay {
  /** The bucket's index plus the fraction of the bucket that has passed at noon. */
  x: number;
  summary: DailySummary;
}

export const BUCKET_SIZES = {
  day: 'day',
  week: 'day',
  month: 'day',
  quarter: 'week',
  year: 'month',
} as const satisfies Record<PeriodSize, PeriodSize>;

/**
 * Divides `period` into buckets. A quarter's first and last weeks are cut at its boundaries.
 * `summaries` are consecutive and start on `period.startDate`.
 */
export function buildPeriodData(period: Period, summaries: readonly DailySummary[]): PeriodData {
  const buckets: Bucket[] = [];
  let { startDate } = period;
  let startIndex = 0;
  while (startDate <= period.endDate) {
    const calendarEndDate = getPeriod(BUCKET_SIZES[period.size], startDate).endDate;
    const endDate = calendarEndDate < period.endDate ? calendarEndDate : period.endDate;
    const dayCount = countDaysBetween(startDate, endDate) + 1;
    buckets.push({
      startDate,
      endDate,
      dayCount,
      summaries: summaries.slice(startIndex, startIndex + dayCount),
    });
    startDate = addDays(endDate, 1);
    startIndex += dayCount;
  }
  return { period, summaries, buckets };
}

/** Returns the summary of a one-day period, and undefined for a longer period. */
export function findSingleDay({ period, summaries }: PeriodData): DailySummary | undefined {
  return period.size === 'day' ? summaries[0] : undefined;
}

/** Positions every day inside its bucket, for lines that keep daily detail in long periods. */
export function listPositionedDays(buckets: readonly Bucket[]): PositionedDay[] {
  return buckets.flatMap(({ summaries, dayCount }, bucketIndex) =>
    summaries.map((summary, dayIndex) => ({ x: bucketIndex + (dayIndex + 0.5) / dayCount, summary })),
  );
}
