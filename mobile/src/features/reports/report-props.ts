import type { PeriodData } from '../../domain/chart-buckets';
import type { DailySummary } from '../../domain/daily-summary';
import type { Report } from '../../domain/report';

export interface ReportProps {
  data: PeriodData;
  report: Report;
}

/** Returns the day of a daily report, and undefined for a weekly or monthly one. */
export function findSingleDay({ period, summaries }: PeriodData): DailySummary | undefined {
  return period.size === 'day' ? summaries[0] : undefined;
}
