import { groupBy } from 'es-toolkit/array';
import { meanBy, range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoalLine } from '../../../components/charts/use-goal-line';
import { useMetricFormat } from '../../../components/charts/use-metric-format';
import { listWeightReadings } from '../../../domain/energy-records';
import type { EnergyModel } from '../../../domain/expenditure-estimate';
import { addDays } from '../../../domain/local-date';
import { projectWeight } from '../../../domain/weight-outlook';
import { useFormatters } from '../../../hooks/use-formatters';
import { useToday } from '../../../hooks/use-now';
import { ChartFrame } from '../../../ui/charts/chart-frame';
import { BandMark, LineMark, PointMark } from '../../../ui/charts/chart-marks';
import type { ChartPoint, TooltipContent } from '../../../ui/charts/chart-types';

interface WeightOutlookChartProps {
  model: EnergyModel;
  targetWeightKg: number;
  /** The length of the projection. The chart shows half as much of the past. */
  weekCount: number;
}

function averageByWeek(points: readonly ChartPoint[], todayX: number): ChartPoint[] {
  const pointsByAge = groupBy(points, ({ x }) => Math.floor((todayX - x) / 7));
  return Object.values(pointsByAge)
    .map((weekPoints) => ({
      x: meanBy(weekPoints, ({ x }) => x),
      value: meanBy(weekPoints, ({ value }) => value),
    }))
    .sort((first, second) => first.x - second.x);
}

export function WeightOutlookChart({
  model,
  targetWeightKg,
  weekCount,
}: WeightOutlookChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatWeight } = useFormatters();
  const { axisFactor, valueAxis, formatValue } = useMetricFormat('weight');
  const today = useToday();
  // One unit of x is one day.
  const futureDayCount = 7 * weekCount;
  const todayX = Math.round(futureDayCount / 2);
  const slotCount = todayX + futureDayCount;
  const { goal, goalLegend } = useGoalLine(
    'weight',
    Array<number>(slotCount).fill(targetWeightKg),
    targetWeightKg,
  );

  const firstRecordX = todayX - (model.records.length - 1);
  const readings = listWeightReadings(model.records)
    .map(({ dayIndex, weightKg }) => ({ x: firstRecordX + dayIndex, value: weightKg * axisFactor }))
    .filter(({ x }) => x > 0);
  const todayPoint = { x: todayX, value: model.state.massKg * axisFactor };
  const projection = range(0, futureDayCount + 1, 7).map((dayCount) => {
    const { weightKg, lowerKg, upperKg } = projectWeight(model, dayCount);
    return {
      x: todayX + dayCount,
      value: weightKg * axisFactor,
      lowValue: lowerKg * axisFactor,
      highValue: upperKg * axisFactor,
    };
  });

  function formatDay(dayCount: number): string {
    return dayCount === 0 ? t('common.today') : formatDate(addDays(today, dayCount), 'monthDay');
  }

  function describeWeek(weekIndex: number): Required<TooltipContent> {
    const { weightKg, lowerKg, upperKg } = projectWeight(model, 7 * weekIndex);
    const interval = t('analysis.outlook.interval', {
      lower: formatWeight(lowerKg),
      upper: formatValue(upperKg),
    });
    return { title: formatDay(7 * weekIndex), value: formatValue(weightKg), details: [interval] };
  }

  const labelIntervalDays = Math.round(slotCount / 4);
  const labels = range(-1, 3).map((index) => ({
    x: todayX + index * labelIntervalDays,
    text: formatDay(index * labelIntervalDays),
  }));
  const lastWeek = describeWeek(weekCount);
  return (
    <ChartFrame
      summary={t('analysis.outlook.chartSummary', {
        current: formatValue(model.state.massKg),
        projected: lastWeek.value,
        date: lastWeek.title,
      })}
      xAxis={{ slotCount, labels }}
      valueAxis={valueAxis}
      goal={goal}
      legend={[
        { label: t('analysis.outlook.projection'), color: 'weight', mark: 'dotted' },
        { label: t('analysis.expenditure.interval'), color: 'weight', mark: 'lightDot' },
        ...goalLegend,
      ]}
      values={[
        ...readings.map(({ value }) => value),
        ...projection.flatMap(({ lowValue, highValue }) => [lowValue, highValue]),
      ]}
      inspection={{ xValues: projection.map(({ x }) => x), describeItem: describeWeek }}
    >
      {(layout, inspectedIndex) => (
        <>
          <BandMark layout={layout} points={projection} color="weight" />
          <LineMark
            layout={layout}
            points={[...averageByWeek(readings, todayX), todayPoint]}
            color="weight"
          />
          <LineMark layout={layout} points={projection} color="weight" lineStyle="dotted" />
          <PointMark
            layout={layout}
            point={projection[inspectedIndex ?? 0] ?? todayPoint}
            color="weight"
            variant="emphasized"
          />
        </>
      )}
    </ChartFrame>
  );
}
