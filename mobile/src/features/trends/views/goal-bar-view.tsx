import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../../components/analysis/card-texts';
import type { BarBreakdown } from '../../../components/charts/metric-bar-chart';
import { useGoalLine } from '../../../components/charts/use-goal-line';
import { useMetricFormat } from '../../../components/charts/use-metric-format';
import { METRIC_STYLES } from '../../../components/icon-styles';
import { GOAL_SELECTORS } from '../../../domain/chart-series';
import { GoalBar } from '../../../ui/charts/goal-bar';
import { DayHeadline } from './day-headline';
import type { DayViewProps } from './view-props';

export function GoalBarView({
  breakdown,
  ...props
}: DayViewProps & { breakdown?: BarBreakdown }): ReactElement {
  const { metric, summary, value } = props;
  const { t } = useTranslation();
  const { axisFactor, valueAxis, formatValue } = useMetricFormat(metric);
  const goal = GOAL_SELECTORS[metric](summary.goals);
  const { goalLegend, describeGoal } = useGoalLine(metric, [goal], goal);
  const { color } = METRIC_STYLES[metric];
  const label = t(`common.metrics.${metric}`);
  return (
    <>
      <DayHeadline {...props} />
      <GoalBar
        summary={[`${label} ${formatValue(value)}`, ...describeGoal(goal)].join(', ')}
        segments={breakdown?.listSegments(value, [summary]) ?? [{ value: value * axisFactor, color }]}
        goalValue={goal === null ? null : goal * axisFactor}
        valueAxis={valueAxis}
        legend={[...(breakdown?.legend ?? [{ label, color }]), ...goalLegend]}
      />
      {breakdown && <Caption>{breakdown.describeDays([summary])}</Caption>}
    </>
  );
}
