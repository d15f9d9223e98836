import { chunk } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBalanceColor, useBalanceLegend } from '../../components/charts/balance-chart';
import { useMetricFormat } from '../../components/charts/use-metric-format';
import { BASELINE_WEEK_COUNT, type ComparedDays } from '../../domain/comparisons';
import {
  calculateAverage,
  calculateStatistics,
  METRIC_SELECTORS,
  type MetricStatistics,
} from '../../domain/metrics';
import type { Period } from '../../domain/period';
import { useFormatters } from '../../hooks/use-formatters';
import { BarChart, type Bar } from '../../ui/charts/bar-chart';
import type { TooltipContent } from '../../ui/charts/chart-types';
import { buildStepLines } from '../../ui/charts/step-lines';

const PLOT_HEIGHT = 104;

function buildBar(balance: MetricStatistics | null, slotIndex: number): Bar {
  if (balance === null) return { segments: [], isMissing: true };
  const { average } = balance;
  return {
    segments: [
      { value: average, color: getBalanceColor(average), isPartial: slotIndex < BASELINE_WEEK_COUNT },
    ],
  };
}

/** The average daily balance of each baseline week as a lighter bar, followed by that of `period`. */
export function FourWeekChart({ period, days }: { period: Period; days: ComparedDays }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { valueAxis, formatValue } = useMetricFormat('balance');
  const balanceLegend = useBalanceLegend();
  const baselineWeeks = chunk(days.baselineDays, days.baselineDays.length / BASELINE_WEEK_COUNT);
  const balances = [...baselineWeeks, days.currentDays].map((slotDays) =>
    calculateStatistics(slotDays, METRIC_SELECTORS.balance),
  );
  const baselineKcal = calculateAverage(days.baselineDays, 'balance');

  function formatSlot(slotIndex: number): string {
    if (slotIndex < BASELINE_WEEK_COUNT)
      return t('reports.fourWeeks.weeksBefore', { weeks: BASELINE_WEEK_COUNT - slotIndex });
    return formatDate(period.startDate, period.size === 'week' ? 'monthDay' : 'shortMonth');
  }

  function describeBar(slotIndex: number): TooltipContent {
    const balance = balances[slotIndex];
    const title = formatSlot(slotIndex);
    if (!balance) return { title, value: t('trends.chart.noValue') };
    return {
      title,
      value: formatValue(balance.average),
      details: [t('trends.chart.averageOf', { count: balance.dayCount })],
    };
  }

  return (
    <BarChart
      summary={t('analysis.comparison.chartSummary', { baseline: t('reports.fourWeeks.average') })}
      xAxis={{
        slotCount: balances.length,
        labels: balances.map((_, index) => ({ x: index + 0.5, text: formatSlot(index) })),
      }}
      valueAxis={valueAxis}
      legend={[...balanceLegend, { label: t('reports.fourWeeks.average'), color: 'text', mark: 'solid' }]}
      missingLabel={t('trends.chart.noValue')}
      bars={balances.map(buildBar)}
      overlayLines={buildStepLines(balances.map(() => baselineKcal))}
      describeBar={describeBar}
      plotHeight={PLOT_HEIGHT}
    />
  );
}
