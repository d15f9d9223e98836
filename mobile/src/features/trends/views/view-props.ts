import type { CardConfig } from '../../../domain/card-configs';
import type { PeriodData } from '../../../domain/chart-buckets';
import type { ChartMetric } from '../../../domain/chart-series';
import type { DailySummary } from '../../../domain/daily-summary';
import type { MetricStatistics } from '../../../domain/metrics';

/** The content of a card in the week, month, quarter and year views. */
export interface PeriodViewProps {
  metric: ChartMetric;
  data: PeriodData;
  statistics: MetricStatistics;
  config: CardConfig;
}

/** The content of a card in the day view. */
export interface DayViewProps {
  metric: ChartMetric;
  summary: DailySummary;
  value: number;
}
