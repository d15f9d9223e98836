import { listPositionedDays, type PeriodData, type PositionedDay } from './chart-buckets';
import type { DailySummary } from './daily-summary';
import { addDays, getTrailingRange, type DateRange } from './local-date';

export interface MovingWindow extends PositionedDay {
  /** The day and the six calendar days before it. */
  days: readonly DailySummary[];
}

const WINDOW_DAY_COUNT = 7;

/** Returns the days before `dateRange` that the window of its first day reaches back to. */
export function getLeadingRange({ startDate }: DateRange): DateRange {
  return getTrailingRange(addDays(startDate, -1), WINDOW_DAY_COUNT - 1);
}

/** Returns the window of each completed day. `leadingSummaries` are those of `getLeadingRange`. */
export function listMovingWindows(
  { summaries, buckets }: PeriodData,
  leadingSummaries: readonly DailySummary[],
): MovingWindow[] {
  const allSummaries = [...leadingSummaries, ...summaries];
  return listPositionedDays(buckets)
    .map(({ x, summary }, index) => ({
      x,
      summary,
      days: allSummaries.slice(index, index + WINDOW_DAY_COUNT),
    }))
    .filter(({ summary }) => !summary.isToday);
}
