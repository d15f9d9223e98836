import { useTranslation } from 'react-i18next';
import type { ChartMetric } from '../../domain/chart-series';
import type { ChartGoal, LegendItem } from '../../ui/charts/chart-types';
import { buildStepLines } from '../../ui/charts/step-lines';
import { useMetricFormat } from './use-metric-format';

interface GoalLine {
  goal: ChartGoal;
  /** Names the latest goal. Empty if there is none. */
  goalLegend: LegendItem[];
  /** Returns "Goal 2,000 kcal", or nothing for null. */
  describeGoal: (goal: number | null) => string[];
}

/** `slotGoals` has the goal of each slot, in the stored unit. */
export function useGoalLine(
  metric: ChartMetric,
  slotGoals: readonly (number | null)[],
  latestGoal: number | null,
): GoalLine {
  const { t } = useTranslation();
  const { axisFactor, valueAxis, formatValue } = useMetricFormat(metric);

  function describeGoal(goal: number | null): string[] {
    if (goal === null) return [];
    return [
      t(metric === 'weight' ? 'trends.chart.target' : 'trends.chart.goal', { value: formatValue(goal) }),
    ];
  }

  // The balance legend has the most items, and fits on one line only without the unit.
  const legendLabels =
    metric === 'balance' && latestGoal !== null
      ? [t('trends.chart.goal', { value: valueAxis.formatTick(latestGoal, 0) })]
      : describeGoal(latestGoal);

  return {
    goal: {
      lines: buildStepLines(slotGoals.map((goal) => (goal === null ? null : goal * axisFactor))),
      formatValue: (axisValue) => formatValue(axisValue / axisFactor),
    },
    goalLegend: legendLabels.map((label) => ({ label, color: 'text', mark: 'dashed' })),
    describeGoal,
  };
}
