import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { XAxis } from '../../ui/charts/chart-types';
import { LineChart, markReadings } from '../../ui/charts/line-chart';
import { useChartSummary } from './use-chart-summary';
import { useGoalLine } from './use-goal-line';
import { useMetricFormat } from './use-metric-format';

interface WeightReadingsChartProps {
  /** Names the time that the chart covers, for screen readers. */
  periodLabel: string;
  xAxis: XAxis;
  /** In ascending order of x. `title` says when the reading was taken. */
  readings: { x: number; weightKg: number; title: string }[];
  /** The target weight in each slot of `xAxis`. */
  targetsKg: number[];
}

/** Single weight readings on any time axis, against the target. */
export function WeightReadingsChart({
  periodLabel,
  xAxis,
  readings,
  targetsKg,
}: WeightReadingsChartProps): ReactElement {
  const { t } = useTranslation();
  const { axisFactor, valueAxis, formatValue } = useMetricFormat('weight');
  const { goal, goalLegend } = useGoalLine('weight', targetsKg, targetsKg.at(-1) ?? null);
  const summary = useChartSummary(
    'weight',
    periodLabel,
    readings.map(({ weightKg }) => weightKg),
  );
  const points = readings.map(({ x, weightKg }) => ({ x, value: weightKg * axisFactor }));
  const tooltips = readings.map(({ title, weightKg }) => ({ title, value: formatValue(weightKg) }));
  return (
    <LineChart
      summary={summary}
      xAxis={xAxis}
      valueAxis={valueAxis}
      plotHeight={112}
      color="weight"
      points={points}
      markers={markReadings(points)}
      describeMarker={(index) => tooltips[index]}
      goal={goal}
      legend={[{ label: t('trends.readings.day'), color: 'weight' }, ...goalLegend]}
    />
  );
}
