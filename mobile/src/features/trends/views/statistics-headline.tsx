import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listCompletedDays } from '../../../domain/metrics';
import { countGoalDays } from '../../../domain/report';
import { MetricHeadline } from './metric-headline';
import type { PeriodViewProps } from './view-props';

/** A period's daily average or total, or "Today so far" if only today has a value. */
export function StatisticsHeadline({ metric, data, statistics, config }: PeriodViewProps): ReactElement {
  const { t } = useTranslation();
  const { average, total, dayCount, isTodayOnly } = statistics;
  if (isTodayOnly) return <MetricHeadline metric={metric} value={total} context={t('trends.todaySoFar')} />;

  function describeDays(): string {
    if (metric === 'expenditure' || metric === 'steps' || metric === 'sleep' || metric === 'water') {
      return t('trends.goalDays', { met: countGoalDays(data.summaries, metric), count: dayCount });
    }
    return t('trends.loggedDays', { logged: dayCount, count: listCompletedDays(data.summaries).length });
  }

  return config.isCumulative ? (
    <MetricHeadline metric={metric} value={total} qualifier="inTotal" context={describeDays()} />
  ) : (
    <MetricHeadline metric={metric} value={average} qualifier="perDay" context={describeDays()} />
  );
}
