import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countGoalDays } from '../../../domain/report';
import { Headline } from './headline';
import type { PeriodViewProps } from './view-props';

/** A period's daily average or total, or "Today so far" if only today has a value. */
export function StatisticsHeadline({ metric, data, statistics, config }: PeriodViewProps): ReactElement {
  const { t } = useTranslation();
  const { average, total, dayCount, isTodayOnly } = statistics;
  if (isTodayOnly) return <Headline metric={metric} value={total} context={t('trends.todaySoFar')} />;

  function describeDays(): string {
    if (metric === 'expenditure' || metric === 'steps' || metric === 'sleep' || metric === 'water') {
      return t('trends.goalDays', { met: countGoalDays(data.summaries, metric), count: dayCount });
    }
    const completedDayCount = data.summaries.filter(({ isToday }) => !isToday).length;
    return t('trends.loggedDays', { logged: dayCount, count: completedDayCount });
  }

  return config.isCumulative ? (
    <Headline metric={metric} value={total} qualifier="inTotal" context={describeDays()} />
  ) : (
    <Headline metric={metric} value={average} qualifier="perDay" context={describeDays()} />
  );
}
