import { meanBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../../components/analysis/card-texts';
import type { BarBreakdown } from '../../../components/charts/metric-bar-chart';
import { METRIC_STYLES } from '../../../components/icon-styles';
import type { DailySummary } from '../../../domain/daily-summary';
import { listCountedDays, METRIC_SELECTORS } from '../../../domain/metrics';
import { buildReport } from '../../../domain/report';
import { useFormatters } from '../../../hooks/use-formatters';
import type { BarSegment } from '../../../ui/charts/bar-layout';
import { BarsView } from './bars-view';
import { GoalBarView } from './goal-bar-view';
import type { DayViewProps, PeriodViewProps } from './view-props';

/** Stacks active energy on resting energy, and labels resting energy that is an estimate. */
function useExpenditureBreakdown(summaries: readonly DailySummary[]): BarBreakdown {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  function listParts(days: readonly DailySummary[]): (BarSegment & { label: string })[] {
    const [source = 'health', ...otherSources] = new Set(days.map(({ resting }) => resting.source));
    return [
      {
        label: t(`trends.restingSources.${otherSources.length > 0 ? 'mixed' : source}`),
        value: meanBy(days, ({ resting }) => resting.kcal),
        color: METRIC_STYLES.restingEnergy.color,
      },
      {
        label: t('common.metrics.activeEnergy'),
        value: meanBy(days, ({ activeKcal }) => activeKcal),
        color: METRIC_STYLES.activeEnergy.color,
      },
    ];
  }

  return {
    legend: listParts(listCountedDays(summaries, METRIC_SELECTORS.expenditure)),
    listSegments: (_, days) => listParts(days),
    describeDays: (days) => [
      listParts(days)
        .map(({ label, value }) => `${label} ${formatNumber(value)}`)
        .join(' + '),
    ],
  };
}

/** The headline also averages days that are not logged. If there are any, this states the average of Reports. */
function LoggedDaysNote({ data, statistics }: PeriodViewProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const loggedStatistics = buildReport(data.summaries)?.expenditure;
  if (!loggedStatistics || loggedStatistics.isTodayOnly) return null;
  const { average, dayCount } = loggedStatistics;
  if (dayCount === statistics.dayCount) return null;
  return (
    <Caption>{t('trends.loggedDayExpenditure', { kcal: formatNumber(average), count: dayCount })}</Caption>
  );
}

export function ExpenditureView(props: PeriodViewProps): ReactElement {
  const breakdown = useExpenditureBreakdown(props.data.summaries);
  return (
    <>
      <BarsView {...props} breakdown={breakdown} />
      <LoggedDaysNote {...props} />
    </>
  );
}

export function DayExpenditureView(props: DayViewProps): ReactElement {
  return <GoalBarView {...props} breakdown={useExpenditureBreakdown([props.summary])} />;
}
