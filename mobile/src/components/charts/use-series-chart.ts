import { useTranslation } from 'react-i18next';
import type { PeriodData } from '../../domain/chart-buckets';
import { buildSeries, GOAL_SELECTORS, type ChartMetric, type SeriesItem } from '../../domain/chart-series';
import { usePeriodLabels } from '../../hooks/use-period-labels';
import type { BaseChartProps, LegendItem, TooltipContent } from '../../ui/charts/chart-types';
import { useChartSummary } from './use-chart-summary';
import { useGoalLine } from './use-goal-line';
import { useMetricFormat } from './use-metric-format';
import { usePeriodAxis } from './use-period-axis';

interface SeriesChart {
  series: SeriesItem[];
  frameProps: Omit<BaseChartProps, 'legend'>;
  goalLegend: LegendItem[];
  /** `details` come before the line with the goal. */
  buildTooltip: (item: SeriesItem, details: string[]) => TooltipContent;
}

/** What the bar chart and the line chart of one metric over a period have in common. */
export function useSeriesChart(data: PeriodData, metric: ChartMetric): SeriesChart {
  const { t } = useTranslation();
  const { formatPeriod } = usePeriodLabels();
  const { valueAxis, formatValue } = useMetricFormat(metric);
  const { xAxis, formatBucket, describeAverage } = usePeriodAxis(data);
  const series = buildSeries(data.buckets, metric);
  const latestSummary = data.summaries.at(-1);
  const { goal, goalLegend, describeGoal } = useGoalLine(
    metric,
    series.map((item) => item.goal),
    latestSummary ? GOAL_SELECTORS[metric](latestSummary.goals) : null,
  );

  const values = series.flatMap(({ statistics }) => (statistics ? [statistics.average] : []));
  const summary = useChartSummary(metric, formatPeriod(data.period), values);

  function buildTooltip(
    { bucket, statistics, goal: itemGoal }: SeriesItem,
    details: string[],
  ): TooltipContent {
    if (statistics === null) return { title: formatBucket(bucket), value: t('trends.chart.noValue') };
    const basis = [...describeAverage(statistics.dayCount), ...describeGoal(itemGoal)].join(
      t('common.separator'),
    );
    return {
      title: formatBucket(bucket),
      value: formatValue(statistics.average),
      details: basis ? [...details, basis] : details,
    };
  }

  return { series, frameProps: { summary, xAxis, valueAxis, goal }, goalLegend, buildTooltip };
}
