import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBalanceColor, useBalanceLegend } from '../../../components/charts/balance-chart';
import { useMetricFormat } from '../../../components/charts/use-metric-format';
import { usePeriodAxis } from '../../../components/charts/use-period-axis';
import { buildPeriodData } from '../../../domain/chart-buckets';
import type { DayComparison } from '../../../domain/comparisons';
import type { Period } from '../../../domain/period';
import { useFormatters } from '../../../hooks/use-formatters';
import { BarChart, type Bar } from '../../../ui/charts/bar-chart';
import type { ChartPoint, TooltipContent } from '../../../ui/charts/chart-types';

interface BaselineChartProps {
  /** A week or a month. */
  period: Period;
  /** Consecutive days from the start of `period`. */
  comparisons: readonly DayComparison[];
  baselineLabel: string;
}

const TICK_INSET = 0.16;

function buildBar({ balanceKcal }: DayComparison): Bar {
  if (balanceKcal === null) return { segments: [], isMissing: true };
  return { segments: [{ value: balanceKcal, color: getBalanceColor(balanceKcal) }] };
}

function buildBaselineTick({ baselineKcal }: DayComparison, slotIndex: number): ChartPoint[] {
  if (baselineKcal === null) return [];
  return [slotIndex + TICK_INSET, slotIndex + 1 - TICK_INSET].map((x) => ({ x, value: baselineKcal }));
}

/** Each day's balance as a bar, with its baseline as a tick across the bar. */
export function BaselineChart({ period, comparisons, baselineLabel }: BaselineChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { valueAxis, formatValue } = useMetricFormat('balance');
  const { xAxis } = usePeriodAxis(buildPeriodData(period, []));
  const balanceLegend = useBalanceLegend();
  const formatBalance = (kcal: number | null): string =>
    kcal === null ? t('trends.chart.noValue') : formatValue(kcal);
  const tooltips = comparisons.map(({ localDate, balanceKcal, baselineKcal }): TooltipContent => ({
    title: formatDate(localDate, 'shortWeekdayMonthDay'),
    value: formatBalance(balanceKcal),
    details: [t('common.labelWithValue', { label: baselineLabel, value: formatBalance(baselineKcal) })],
  }));
  return (
    <BarChart
      summary={t('analysis.comparison.chartSummary', { baseline: baselineLabel })}
      xAxis={xAxis}
      valueAxis={valueAxis}
      legend={[...balanceLegend, { label: baselineLabel, color: 'text', mark: 'solid' }]}
      missingLabel={t('trends.chart.noValue')}
      bars={comparisons.map(buildBar)}
      overlayLines={comparisons.map(buildBaselineTick)}
      describeBar={(index) => tooltips[index]}
    />
  );
}
