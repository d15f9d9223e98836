import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NO_OVERLAY, type ChartOverlay } from '../../../components/charts/chart-overlay';
import type { Goals } from '../../../domain/goals';
import { MACRONUTRIENTS, type Macronutrient } from '../../../domain/nutrition';
import { useFormatters } from '../../../hooks/use-formatters';
import { BarChart, type Bar } from '../../../ui/charts/bar-chart';
import type { TooltipContent, XAxis } from '../../../ui/charts/chart-types';
import { buildStepLines } from '../../../ui/charts/step-lines';

export type EnergyPercents = Record<Macronutrient, number>;

interface MacronutrientBar {
  title: string;
  details: string[];
  percents: EnergyPercents | null;
  isMissing: boolean;
  isPartial?: boolean;
}

interface MacronutrientChartProps {
  periodLabel: string;
  overallPercents: EnergyPercents;
  xAxis: XAxis;
  bars: MacronutrientBar[];
  /** The goals in each slot of `xAxis`. */
  slotGoals: Goals[];
  overlay?: ChartOverlay;
}

/** The heights at which protein meets fat and fat meets carbohydrate in a stacked bar. */
export const BOUNDARY_SELECTORS: ((percents: EnergyPercents) => number)[] = [
  ({ protein }) => protein,
  ({ protein, fat }) => protein + fat,
];

function getGoalPercents(goals: Goals): EnergyPercents {
  return { protein: goals.proteinPercent, fat: goals.fatPercent, carb: goals.carbPercent };
}

function buildBar({ percents, isMissing, isPartial }: MacronutrientBar): Bar {
  if (percents === null) return { segments: [], isMissing };
  return {
    segments: MACRONUTRIENTS.map((nutrient) => ({ value: percents[nutrient], color: nutrient, isPartial })),
  };
}

/** Returns a function that gives "P 18% · F 25% · C 57%". */
export function usePercentsFormatter(): (percents: EnergyPercents) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (percents) =>
    MACRONUTRIENTS.map(
      (nutrient) => `${t(`common.nutrientInitials.${nutrient}`)} ${formatNumber(percents[nutrient])}%`,
    ).join(t('common.separator'));
}

/** Shares of energy stacked to 100%, with the goal's two boundaries as dashed lines. */
export function MacronutrientChart({
  periodLabel,
  overallPercents,
  xAxis,
  bars,
  slotGoals,
  overlay = NO_OVERLAY,
}: MacronutrientChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const formatPercents = usePercentsFormatter();
  const formatPercent = (percent: number): string => `${formatNumber(percent)}%`;
  const goalPercents = slotGoals.map(getGoalPercents);

  function describeBar(index: number): TooltipContent | undefined {
    const bar = bars[index];
    return (
      bar && {
        title: bar.title,
        details: bar.details,
        value: bar.percents ? formatPercents(bar.percents) : t('trends.chart.noValue'),
      }
    );
  }

  return (
    <BarChart
      summary={t('trends.chart.summary', {
        title: t('trends.macronutrients.title'),
        period: periodLabel,
        content: formatPercents(overallPercents),
      })}
      xAxis={xAxis}
      valueAxis={{ minSpan: 100, formatTick: formatPercent }}
      goal={{
        lines: BOUNDARY_SELECTORS.flatMap((selectBoundary) =>
          buildStepLines(goalPercents.map(selectBoundary)),
        ),
        formatValue: formatPercent,
      }}
      legend={[
        ...goalPercents.slice(-1).map(
          (percents) =>
            ({
              label: t('trends.macronutrients.goal', { value: formatPercents(percents) }),
              color: 'text',
              mark: 'dashed',
            }) as const,
        ),
        ...overlay.legend,
      ]}
      bars={bars.map(buildBar)}
      missingLabel={t('trends.chart.noValue')}
      partialLabel={t('common.today')}
      overlayLines={overlay.lines}
      describeBar={describeBar}
    />
  );
}
