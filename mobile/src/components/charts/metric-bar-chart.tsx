import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PeriodData } from '../../domain/chart-buckets';
import { hasCompletedDay, type ChartMetric, type SeriesItem } from '../../domain/chart-series';
import type { DailySummary } from '../../domain/daily-summary';
import { listCountedDays, METRIC_SELECTORS } from '../../domain/metrics';
import { BarChart, type Bar } from '../../ui/charts/bar-chart';
import type { BarSegment } from '../../ui/charts/bar-layout';
import type { LegendItem, TooltipContent } from '../../ui/charts/chart-types';
import { METRIC_STYLES } from '../icon-styles';
import { NO_OVERLAY, type ChartOverlay } from './chart-overlay';
import { useMetricFormat } from './use-metric-format';
import { useSeriesChart } from './use-series-chart';

export interface PeriodChartProps {
  data: PeriodData;
  overlay?: ChartOverlay;
  plotHeight?: number;
}

/** Replaces the single color of a metric's bars. `countedDays` are the days behind one bar. */
export interface BarBreakdown {
  legend: LegendItem[];
  listSegments: (average: number, countedDays: DailySummary[]) => BarSegment[];
  describeDays: (countedDays: DailySummary[]) => string[];
}

interface MetricBarChartProps extends PeriodChartProps {
  metric: ChartMetric;
  breakdown?: BarBreakdown;
}

/** One bar for each bucket of a period, with the goal in force on its days. */
export function MetricBarChart({
  data,
  metric,
  breakdown,
  overlay = NO_OVERLAY,
  plotHeight,
}: MetricBarChartProps): ReactElement {
  const { t } = useTranslation();
  const { axisFactor } = useMetricFormat(metric);
  const { series, frameProps, goalLegend, buildTooltip } = useSeriesChart(data, metric);
  const { color } = METRIC_STYLES[metric];
  const listDays = ({ bucket }: SeriesItem): DailySummary[] =>
    listCountedDays(bucket.summaries, METRIC_SELECTORS[metric]);

  function buildBar(item: SeriesItem): Bar {
    if (item.statistics === null) return { segments: [], isMissing: hasCompletedDay(item.bucket) };
    const { average, isTodayOnly } = item.statistics;
    const segments = breakdown?.listSegments(average, listDays(item)) ?? [
      { value: average * axisFactor, color },
    ];
    return { segments: segments.map((segment) => ({ ...segment, isPartial: isTodayOnly })) };
  }

  function describeBar(index: number): TooltipContent | undefined {
    const item = series[index];
    if (!item) return undefined;
    const details = item.statistics && breakdown ? breakdown.describeDays(listDays(item)) : [];
    const tooltip = buildTooltip(item, [...details, ...overlay.describeBucket(item.bucket)]);
    return item.statistics?.isTodayOnly ? { ...tooltip, title: t('trends.todaySoFar') } : tooltip;
  }

  const bars = series.map(buildBar);
  const legend = [
    ...(breakdown?.legend ?? [{ label: t(`common.metrics.${metric}`), color }]),
    ...goalLegend,
    ...overlay.legend,
  ];
  return (
    <BarChart
      {...frameProps}
      bars={bars}
      legend={legend}
      missingLabel={t('trends.chart.noValue')}
      partialLabel={t('common.today')}
      overlayLines={overlay.lines}
      describeBar={describeBar}
      plotHeight={plotHeight}
    />
  );
}
