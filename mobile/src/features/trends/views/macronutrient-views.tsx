import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePeriodAxis } from '../../../components/charts/use-period-axis';
import { useSlotTotals } from '../../../components/charts/use-slot-totals';
import { hasCompletedDay } from '../../../domain/chart-series';
import { calculateAverage, calculateStatistics, METRIC_SELECTORS } from '../../../domain/metrics';
import { calculateEnergyPercents } from '../../../domain/nutrient-coverage';
import { MACRONUTRIENTS, type Macronutrient } from '../../../domain/nutrition';
import { useFormatters } from '../../../hooks/use-formatters';
import { usePeriodLabels } from '../../../hooks/use-period-labels';
import { BOUNDARY_SELECTORS, MacronutrientChart, usePercentsFormatter } from './macronutrient-chart';
import { MacronutrientHeadline } from './macronutrient-headline';
import { useChartOverlay } from './use-chart-overlay';
import type { DayViewProps, PeriodViewProps } from './view-props';

/** Returns a function that gives the line "Protein 84 g · Fat 60 g", or no line if nothing is known. */
function useGramsFormatter(): (getGrams: (nutrient: Macronutrient) => number | null) => string[] {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (getGrams) => {
    const parts = MACRONUTRIENTS.flatMap((nutrient) => {
      const grams = getGrams(nutrient);
      return grams === null
        ? []
        : [
            `${t(`common.metrics.${nutrient}`)} ${t('trends.macronutrients.grams', { grams: formatNumber(grams) })}`,
          ];
    });
    return parts.length === 0 ? [] : [parts.join(t('common.separator'))];
  };
}

export function MacronutrientView(props: PeriodViewProps): ReactElement | null {
  const { period, summaries, buckets } = props.data;
  const { formatPeriod } = usePeriodLabels();
  const { xAxis, formatBucket } = usePeriodAxis(props.data);
  const formatPercents = usePercentsFormatter();
  const formatGrams = useGramsFormatter();
  const overlay = useChartOverlay(props, {
    averageFunctions: BOUNDARY_SELECTORS.map((selectBoundary) => (days) => {
      const percents = calculateEnergyPercents(days);
      return percents && selectBoundary(percents);
    }),
    formatAverage(days) {
      const percents = calculateEnergyPercents(days);
      return percents && formatPercents(percents);
    },
  });
  const overallPercents = calculateEnergyPercents(summaries);
  const latestSummary = summaries.at(-1);
  if (!overallPercents || !latestSummary) return null;

  const bars = buckets.map((bucket) => ({
    title: formatBucket(bucket),
    details: [
      ...formatGrams((nutrient) => calculateAverage(bucket.summaries, nutrient)),
      ...overlay.describeBucket(bucket),
    ],
    percents: calculateEnergyPercents(bucket.summaries),
    isMissing: hasCompletedDay(bucket),
    isPartial: calculateStatistics(bucket.summaries, METRIC_SELECTORS.intake)?.isTodayOnly,
  }));
  return (
    <>
      <MacronutrientHeadline summaries={summaries} percents={overallPercents} />
      <MacronutrientChart
        periodLabel={formatPeriod(period)}
        overallPercents={overallPercents}
        xAxis={xAxis}
        bars={bars}
        slotGoals={buckets.map((bucket) => (bucket.summaries.at(-1) ?? latestSummary).goals)}
        overlay={overlay}
      />
    </>
  );
}

export function DayMacronutrientView({ summary }: DayViewProps): ReactElement | null {
  const { t } = useTranslation();
  const { slotTotals, xAxis } = useSlotTotals(summary.localDate);
  const formatGrams = useGramsFormatter();
  const overallPercents = calculateEnergyPercents([summary]);
  if (!overallPercents) return null;

  const bars = slotTotals.map((totals) => ({
    title: t(`common.slots.${totals.slot}`),
    details: formatGrams((nutrient) => totals[nutrient]),
    percents: totals.energyPercents,
    isMissing: true,
  }));
  return (
    <>
      <MacronutrientHeadline summaries={[summary]} percents={overallPercents} />
      <MacronutrientChart
        periodLabel={t('trends.chart.byMeal')}
        overallPercents={overallPercents}
        xAxis={xAxis}
        bars={bars}
        slotGoals={bars.map(() => summary.goals)}
      />
    </>
  );
}
