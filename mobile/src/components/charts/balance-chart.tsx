import { meanBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/use-formatters';
import type { SignColors } from '../../ui/charts/area-mark';
import type { LegendItem } from '../../ui/charts/chart-types';
import type { ColorName } from '../../ui/theme';
import { MetricBarChart, type BarBreakdown, type PeriodChartProps } from './metric-bar-chart';

export const BALANCE_COLORS: SignColors = { positive: 'intake', negative: 'expenditure' };

export function getBalanceColor(balanceKcal: number): ColorName {
  return balanceKcal > 0 ? BALANCE_COLORS.positive : BALANCE_COLORS.negative;
}

export function useBalanceLegend(): LegendItem[] {
  const { t } = useTranslation();
  return [
    { label: t('trends.balance.deficit'), color: BALANCE_COLORS.negative },
    { label: t('trends.balance.surplus'), color: BALANCE_COLORS.positive },
  ];
}

/** Signed bars: a deficit points down in the color of expenditure, a surplus up in that of intake. */
export function BalanceChart(props: PeriodChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const breakdown: BarBreakdown = {
    legend: useBalanceLegend(),
    listSegments: (average) => [{ value: average, color: getBalanceColor(average) }],
    describeDays: (days) => [
      t('trends.balance.terms', {
        intake: formatNumber(meanBy(days, (day) => day.intakeKcal)),
        expenditure: formatNumber(meanBy(days, (day) => day.expenditureKcal)),
      }),
    ],
  };
  return <MetricBarChart {...props} metric="balance" breakdown={breakdown} />;
}
