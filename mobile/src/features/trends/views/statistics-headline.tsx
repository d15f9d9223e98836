import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GOAL_SELECTORS, type ChartMetric } from '../../../domain/chart-series';
import { listCountedDays, METRIC_SELECTORS } from '../../../domain/metrics';
import { Headline } from './headline';
import type { PeriodViewProps } from './view-props';

/** These come from logged meals. The other metrics are measured, and their goal is a minimum. */
const MEAL_METRICS: ChartMetric[] = ['balance', 'intake', 'salt'];

/** A period's daily average or total, or "Today so far" if only today has a value. */
export function StatisticsHeadline({ metric, data, statistics, config }: PeriodViewProps): ReactElement {
  const { t } = useTranslation();
  const { average, total, dayCount, isTodayOnly } = statistics;
  if (isTodayOnly) return <Headline metric={metric} value={total} context={t('trends.todaySoFar')} />;

  function describeDays(): string {
    if (MEAL_METRICS.includes(metric)) {
      return t('trends.loggedDays', {
        logged: dayCount,
        count: data.summaries.filter(({ isToday }) => !isToday).length,
      });
    }
    const selectValue = METRIC_SELECTORS[metric];
    const goalDays = listCountedDays(data.summaries, selectValue).filter(
      (day) => (selectValue(day) ?? 0) >= (GOAL_SELECTORS[metric](day.goals) ?? Infinity),
    );
    return t('trends.goalDays', { met: goalDays.length, count: dayCount });
  }

  return config.isCumulative ? (
    <Headline metric={metric} value={total} qualifier="inTotal" context={describeDays()} />
  ) : (
    <Headline metric={metric} value={average} qualifier="perDay" context={describeDays()} />
  );
}
