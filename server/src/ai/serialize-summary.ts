import type { RecordSummary } from '@calorie-balance/contracts/summaries';
import { calculateSummaryStatistics } from './summary-statistics';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Adds the weekdays and the averages, which a model would otherwise have to calculate. */
export function serializeSummary(summary: RecordSummary): string {
  return JSON.stringify({
    ...summary,
    days: summary.days.map((day) => ({ weekday: WEEKDAY_NAMES[new Date(day.date).getUTCDay()], ...day })),
    statistics: calculateSummaryStatistics(summary.days),
  });
}
