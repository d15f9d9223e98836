import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../../components/analysis/card-texts';
import { BALANCE_COLORS, getBalanceColor } from '../../../components/charts/balance-chart';
import { useGoalLine } from '../../../components/charts/use-goal-line';
import { useMetricFormat } from '../../../components/charts/use-metric-format';
import { listEntries } from '../../../database/entries';
import { listBalanceSteps, type BalanceStep } from '../../../domain/intraday-balance';
import { getMinuteOfDay, getSingleDayRange, MINUTES_PER_DAY } from '../../../domain/local-date';
import { useFormatters } from '../../../hooks/use-formatters';
import { useLocalQuery } from '../../../hooks/use-local-query';
import { useNow } from '../../../hooks/use-now';
import type { ChartPoint, LegendItem, TooltipContent } from '../../../ui/charts/chart-types';
import { LineChart, type LineMarker } from '../../../ui/charts/line-chart';
import { MetricHeadline } from './metric-headline';
import { convertMinuteToX, useClockAxis } from './use-clock-axis';
import type { DayViewProps } from './view-props';

const PLOT_HEIGHT = 156;

function listStepPoints({ minuteOfDay, balanceBeforeKcal, balanceAfterKcal }: BalanceStep): ChartPoint[] {
  return [balanceBeforeKcal, balanceAfterKcal].map((value) => ({ x: convertMinuteToX(minuteOfDay), value }));
}

function isExerciseStep({ balanceBeforeKcal, balanceAfterKcal }: BalanceStep): boolean {
  return balanceAfterKcal < balanceBeforeKcal;
}

function buildMarker(step: BalanceStep): LineMarker {
  const point = { x: convertMinuteToX(step.minuteOfDay), value: step.balanceAfterKcal };
  if (step.names.length === 0) return { ...point, variant: 'dot' };
  return { ...point, variant: 'emphasized', color: isExerciseStep(step) ? 'activeEnergy' : 'intake' };
}

/** The balance as a line through the day: it falls as energy is used and rises at each meal. */
export function DayBalanceView({ summary, value }: DayViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatTime } = useFormatters();
  const { valueAxis, formatValue } = useMetricFormat('balance');
  const { localDate, isToday, goals } = summary;
  const { goal, goalLegend } = useGoalLine('balance', [goals.balanceKcal], goals.balanceKcal);
  const xAxis = useClockAxis();
  const now = useNow();
  const entries = useLocalQuery(['entries', localDate], (database) =>
    listEntries(database, getSingleDayRange(localDate)),
  );
  const steps = listBalanceSteps(summary, entries, isToday ? getMinuteOfDay(now) : MINUTES_PER_DAY);
  const title = t('common.metrics.balance');
  const color = getBalanceColor(value);
  const terms = t('trends.balance.terms', {
    intake: formatNumber(summary.intakeKcal),
    expenditure: formatNumber(summary.expenditureKcal),
  });
  const exerciseLegend: LegendItem[] = steps.some(isExerciseStep)
    ? [{ label: t('common.entryKinds.exercise'), color: 'activeEnergy' }]
    : [];

  function describeMarker(index: number): TooltipContent | undefined {
    const step = steps[index];
    if (!step) return undefined;
    const change = formatValue(step.balanceAfterKcal - step.balanceBeforeKcal);
    return {
      title: formatTime(step.minuteOfDay),
      value: formatValue(step.balanceAfterKcal),
      details: [step.names.length > 0 ? [change, ...step.names].join(t('common.separator')) : terms],
    };
  }

  return (
    <>
      <MetricHeadline metric="balance" value={value} context={isToday ? t('trends.todaySoFar') : terms} />
      <LineChart
        summary={t('trends.chart.summary', { title, period: t('trends.chart.throughDay'), content: terms })}
        xAxis={xAxis}
        valueAxis={valueAxis}
        plotHeight={PLOT_HEIGHT}
        color={color}
        signColors={BALANCE_COLORS}
        points={[{ x: 0, value: 0 }, ...steps.flatMap(listStepPoints)]}
        markers={steps.map(buildMarker)}
        describeMarker={describeMarker}
        goal={goal}
        legend={[
          { label: title, color, mark: 'solid' },
          { label: t('common.entryKinds.meal'), color: 'intake' },
          ...exerciseLegend,
          ...goalLegend,
        ]}
      />
      <Caption>{t('trends.balance.evenExpenditure')}</Caption>
    </>
  );
}
