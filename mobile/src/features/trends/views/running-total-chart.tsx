import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BALANCE_COLORS, getBalanceColor } from '../../../components/charts/balance-chart';
import { useMetricFormat } from '../../../components/charts/use-metric-format';
import { usePeriodAxis } from '../../../components/charts/use-period-axis';
import { BUCKET_SIZES, type PeriodData } from '../../../domain/chart-buckets';
import { listRunningTotals, type RunningTotal } from '../../../domain/running-total';
import { useFormatters } from '../../../hooks/use-formatters';
import { usePeriodLabels } from '../../../hooks/use-period-labels';
import type { ChartPoint, TooltipContent } from '../../../ui/charts/chart-types';
import { LineChart, type LineMarker } from '../../../ui/charts/line-chart';

interface RunningTotalChartProps {
  data: PeriodData;
  totalKcal: number;
  plotHeight: number;
}

const ORIGIN: ChartPoint = { x: 0, value: 0 };

function getBalancePoint({ x, balanceKcal }: RunningTotal): ChartPoint {
  return { x, value: balanceKcal };
}

export function RunningTotalChart({ data, totalKcal, plotHeight }: RunningTotalChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatPeriod } = usePeriodLabels();
  const { valueAxis, formatValue } = useMetricFormat('balance');
  const { xAxis } = usePeriodAxis(data);
  const totals = listRunningTotals(data.buckets).filter(
    ({ summary }) => summary.isLogged || !summary.isToday,
  );
  const completedTotals = totals.filter(({ summary }) => !summary.isToday);
  const allPoints = [ORIGIN, ...totals.map(getBalancePoint)];
  const goalPoints = [ORIGIN, ...totals.map(({ x, goalKcal }) => ({ x, value: goalKcal }))];
  const color = getBalanceColor(totalKcal);
  const title = t('trends.balance.runningTotal');

  function buildMarker(total: RunningTotal): LineMarker {
    const point = getBalancePoint(total);
    if (total.summary.isToday) return { ...point, variant: 'emphasized', isPartial: true };
    if (total === completedTotals.at(-1)) return { ...point, variant: 'emphasized' };
    const isMarkedGap = !total.summary.isLogged && BUCKET_SIZES[data.period.size] === 'day';
    return isMarkedGap ? { ...point, variant: 'ring', color: 'textSecondary' } : point;
  }

  function describeMarker(index: number): TooltipContent | undefined {
    const total = totals[index];
    if (!total) return undefined;
    const { isToday, isLogged, localDate, balanceKcal } = total.summary;
    return {
      title: isToday ? t('trends.todaySoFar') : formatDate(localDate, 'shortWeekdayMonthDay'),
      value: formatValue(total.balanceKcal),
      details: [
        t('trends.balance.dayBalance', {
          value: isLogged ? formatValue(balanceKcal) : t('trends.chart.noValue'),
        }),
        t('common.labelWithValue', {
          label: t('trends.balance.goalTotal'),
          value: formatValue(total.goalKcal),
        }),
      ],
    };
  }

  return (
    <LineChart
      summary={t('trends.chart.summary', {
        title,
        period: formatPeriod(data.period),
        content: formatValue(totalKcal),
      })}
      xAxis={xAxis}
      valueAxis={valueAxis}
      plotHeight={plotHeight}
      color={color}
      signColors={BALANCE_COLORS}
      points={allPoints.slice(0, completedTotals.length + 1)}
      partialPoints={allPoints.slice(completedTotals.length)}
      markers={totals.map(buildMarker)}
      describeMarker={describeMarker}
      goal={{ lines: [goalPoints], formatValue }}
      extraValues={goalPoints.map(({ value }) => value)}
      legend={[
        { label: title, color, mark: 'solid' },
        { label: t('trends.balance.goalTotal'), color: 'text', mark: 'dashed' },
      ]}
    />
  );
}
