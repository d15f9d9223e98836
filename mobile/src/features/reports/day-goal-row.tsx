import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MetricRow } from '../../components/analysis/card-row';
import { useMetricFormat } from '../../components/charts/use-metric-format';
import { GOAL_SELECTORS } from '../../domain/chart-series';
import type { DailySummary } from '../../domain/daily-summary';
import { isGoalMet, type GoalMetric } from '../../domain/report';
import { CompoundValueText } from '../../ui/value-text';

interface DayGoalRowProps {
  day: DailySummary;
  metric: GoalMetric;
  value: number;
}

export function DayGoalRow({ day, metric, value }: DayGoalRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatParts, formatValue } = useMetricFormat(metric);
  const subtitle = t(isGoalMet(day, metric) ? 'reports.goalMet' : 'trends.chart.goal', {
    value: formatValue(GOAL_SELECTORS[metric](day.goals)),
  });
  return (
    <MetricRow metric={metric} subtitle={subtitle}>
      <CompoundValueText variant="title" parts={formatParts(value)} />
    </MetricRow>
  );
}
