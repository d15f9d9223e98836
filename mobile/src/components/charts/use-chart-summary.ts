import { useTranslation } from 'react-i18next';
import type { ChartMetric } from '../../domain/chart-series';
import { useMetricFormat } from './use-metric-format';

/** Returns what a screen reader says for a chart of `values`, which are in the stored unit. */
export function useChartSummary(metric: ChartMetric, periodLabel: string, values: readonly number[]): string {
  const { t } = useTranslation();
  const { formatValue } = useMetricFormat(metric);
  const content =
    values.length === 0
      ? t('trends.noData')
      : t('trends.chart.range', {
          lowest: formatValue(Math.min(...values)),
          highest: formatValue(Math.max(...values)),
        });
  return t('trends.chart.summary', { title: t(`common.metrics.${metric}`), period: periodLabel, content });
}
