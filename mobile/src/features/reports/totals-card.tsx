import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Explanation } from '../../components/analysis/card-texts';
import { ProgressRow } from '../../components/analysis/progress-row';
import { StatisticsRow } from '../../components/analysis/statistics-row';
import { ShareableCard } from '../../components/sharing/shareable-card';
import { listCountedDays, METRIC_SELECTORS } from '../../domain/metrics';
import { useFormatters } from '../../hooks/use-formatters';
import { Column, Separator } from '../../ui/layout';
import type { ReportProps } from './report-props';

export function TotalsCard({ data, report }: ReportProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatSignedNumber } = useFormatters();
  const unit = t('common.units.kcal');
  const { loggedDayCount } = report;
  const hasEstimatedResting = listCountedDays(data.summaries, METRIC_SELECTORS.balance).some(
    ({ resting }) => resting.source !== 'health',
  );
  const dayCounts = [
    { name: 'loggedDays', count: loggedDayCount, total: report.completedDayCount, color: 'textSecondary' },
    { name: 'balanceGoal', count: report.balanceGoalDayCount, total: loggedDayCount, color: 'expenditure' },
    { name: 'intakeGoal', count: report.intakeGoalDayCount, total: loggedDayCount, color: 'intake' },
  ] as const;
  return (
    <ShareableCard
      title={t('reports.totals.title')}
      iconStyle={{ icon: Sigma, color: 'expenditure' }}
      period={data.period}
    >
      <StatisticsRow
        statistics={[
          { label: t('common.metrics.intake'), value: formatNumber(report.intake.total), unit },
          { label: t('common.metrics.expenditure'), value: formatNumber(report.expenditure.total), unit },
          { label: t('common.metrics.balance'), value: formatSignedNumber(report.balance.total), unit },
        ]}
      />
      <Explanation>
        {t('reports.totals.average', { kcal: formatSignedNumber(report.balance.average) })}
      </Explanation>
      <Column gap="md">
        <Separator />
        {dayCounts.map(({ name, count, total, color }) => (
          <ProgressRow
            key={name}
            label={t(`reports.totals.${name}`)}
            value={formatNumber(count)}
            unit={t('reports.ofDays', { count: total })}
            fraction={count / total}
            color={color}
          />
        ))}
        {data.summaries.some(({ isToday }) => isToday) && (
          <Caption>{t('reports.totals.withoutToday')}</Caption>
        )}
        {hasEstimatedResting && <Caption>{t('reports.totals.estimatedResting')}</Caption>}
      </Column>
    </ShareableCard>
  );
}
