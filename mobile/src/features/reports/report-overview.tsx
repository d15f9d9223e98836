import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../components/analysis/card-texts';
import { StatisticsRow, type Statistic } from '../../components/analysis/statistics-row';
import { BalanceChart } from '../../components/charts/balance-chart';
import { MealSlotChart } from '../../components/charts/meal-slot-chart';
import { findSingleDay } from '../../domain/chart-buckets';
import { calculateWeightChangeKg } from '../../domain/weight-change';
import { useFormatters } from '../../hooks/use-formatters';
import { Card } from '../../ui/card';
import { Separator } from '../../ui/layout';
import { OpeningSentence } from './opening-sentence';
import type { ReportProps } from './report-props';

const PLOT_HEIGHT = 104;

export function ReportOverview({ data, report }: ReportProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatWeight, formatWeightChange, weightUnit } = useFormatters();
  const singleDay = findSingleDay(data);
  const isAverage = !singleDay && !report.balance.isTodayOnly;

  function buildEnergyStatistic(metric: 'intake' | 'expenditure'): Statistic {
    const label = isAverage ? t(`reports.averages.${metric}`) : t(`common.metrics.${metric}`);
    return { label, value: formatNumber(report[metric].average), unit: t('common.units.kcal') };
  }

  function buildWeightStatistic(): Statistic {
    const label = t('common.metrics.weight');
    const changeKg = calculateWeightChangeKg(data.summaries);
    if (changeKg !== null)
      return { label: t('reports.weightChange'), value: formatWeightChange(changeKg), unit: weightUnit };
    const onlyWeightKg = data.summaries.find(({ weightKg }) => weightKg !== null)?.weightKg;
    return onlyWeightKg
      ? { label, value: formatWeight(onlyWeightKg), unit: weightUnit }
      : { label, value: t('common.noValue') };
  }

  return (
    <Card>
      <OpeningSentence report={report} isDaily={singleDay !== undefined} />
      {singleDay ? (
        <MealSlotChart summary={singleDay} metric="intake" />
      ) : (
        <BalanceChart data={data} plotHeight={PLOT_HEIGHT} />
      )}
      <Separator />
      <StatisticsRow
        statistics={[
          buildEnergyStatistic('intake'),
          buildEnergyStatistic('expenditure'),
          buildWeightStatistic(),
        ]}
      />
      {isAverage && report.loggedDayCount < report.completedDayCount && (
        <Caption>{t('reports.averageBasis', { count: report.loggedDayCount })}</Caption>
      )}
    </Card>
  );
}
