import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GOAL_SELECTORS } from '../../domain/chart-series';
import type { DailySummary } from '../../domain/daily-summary';
import { BarChart } from '../../ui/charts/bar-chart';
import { METRIC_STYLES } from '../icon-styles';
import { useGoalLine } from './use-goal-line';
import { useMetricFormat } from './use-metric-format';
import { useSlotTotals } from './use-slot-totals';

interface MealSlotChartProps {
  summary: DailySummary;
  metric: 'intake' | 'salt';
}

/** One day's intake or salt by meal slot, each against its share of the daily goal. */
export function MealSlotChart({ summary, metric }: MealSlotChartProps): ReactElement {
  const { t } = useTranslation();
  const { valueAxis, formatValue } = useMetricFormat(metric);
  const { slotTotals, xAxis } = useSlotTotals(summary.localDate);
  const dailyGoal = GOAL_SELECTORS[metric](summary.goals);
  const slotGoals = slotTotals.map(({ goalPercent }) =>
    goalPercent === null ? null : (dailyGoal * goalPercent) / 100,
  );
  const { goal, describeGoal } = useGoalLine(metric, slotGoals, dailyGoal);
  const { color } = METRIC_STYLES[metric];
  const title = t(`common.metrics.${metric}`);
  const tooltips = slotTotals.map(({ slot, [metric]: value }, index) => ({
    title: t(`common.slots.${slot}`),
    value: value === null ? t('trends.chart.noValue') : formatValue(value),
    details: describeGoal(slotGoals[index] ?? null),
  }));
  const content = tooltips.map((tooltip) => `${tooltip.title} ${tooltip.value}`).join(', ');

  return (
    <BarChart
      summary={t('trends.chart.summary', { title, period: t('trends.chart.byMeal'), content })}
      xAxis={xAxis}
      valueAxis={{ ...valueAxis, minSpan: valueAxis.minSpan / 2 }}
      goal={goal}
      legend={[
        { label: title, color },
        {
          label: t('trends.chart.slotGoal', { value: formatValue(dailyGoal) }),
          color: 'text',
          mark: 'dashed',
        },
      ]}
      bars={slotTotals.map(({ [metric]: value }) =>
        value === null ? { segments: [], isMissing: true } : { segments: [{ value, color }] },
      )}
      missingLabel={t('trends.chart.noValue')}
      describeBar={(index) => tooltips[index]}
    />
  );
}
