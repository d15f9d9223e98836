import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GOAL_SELECTORS } from '../../../domain/chart-series';
import { useFormatters } from '../../../hooks/use-formatters';
import { MetricHeadline } from './metric-headline';
import type { DayViewProps } from './view-props';

/** One day's amount and the percentage of its goal. */
export function DayHeadline({ metric, summary, value }: DayViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const goal = GOAL_SELECTORS[metric](summary.goals);
  // Body fat is a level, not an amount that adds up toward its goal.
  const hasProgress = metric !== 'bodyFat' && goal !== null && goal > 0;
  // Rounding down keeps "100%" for a goal that has been reached.
  const context = hasProgress
    ? t('trends.goalFraction', { percent: formatNumber(Math.floor((100 * value) / goal)) })
    : undefined;
  return <MetricHeadline metric={metric} value={value} context={context} />;
}
