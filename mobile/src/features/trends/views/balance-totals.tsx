import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StatisticsRow } from '../../../components/analysis/statistics-row';
import type { DailySummary } from '../../../domain/daily-summary';
import { buildReport } from '../../../domain/report';
import { KCAL_PER_KG } from '../../../domain/units';
import { useFormatters } from '../../../hooks/use-formatters';
import { Column, Separator } from '../../../ui/layout';
import { SPACING } from '../../../ui/theme';

interface BalanceTotalsProps {
  summaries: readonly DailySummary[];
  /** True if the headline shows the total, so that this row shows the average. */
  isCumulative: boolean;
}

export function BalanceTotals({ summaries, isCumulative }: BalanceTotalsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber, formatSignedNumber, formatWeightChange, weightUnit } = useFormatters();
  const report = buildReport(summaries);
  if (report === null || report.balance.isTodayOnly) return null;
  const { balance, balanceGoalDayCount, loggedDayCount } = report;
  const statistics = [
    {
      label: t(isCumulative ? 'trends.balance.dailyAverage' : 'trends.balance.total'),
      value: formatSignedNumber(isCumulative ? balance.average : balance.total),
      unit: t('common.units.kcal'),
    },
    {
      label: t('trends.balance.weightEquivalent'),
      value: formatWeightChange(balance.total / KCAL_PER_KG),
      unit: weightUnit,
    },
    {
      label: t('trends.balance.goalMet'),
      value: formatNumber(balanceGoalDayCount),
      unit: t('reports.ofDays', { count: loggedDayCount }),
    },
  ];
  return (
    <Column gap="md" style={styles.totals}>
      <Separator />
      <StatisticsRow statistics={statistics} />
    </Column>
  );
}

const styles = StyleSheet.create({ totals: { marginTop: SPACING.xs } });
