import type { PeriodData } from '../../domain/chart-buckets';
import type { Report } from '../../domain/report';

export interface ReportProps {
  data: PeriodData;
  report: Report;
}
