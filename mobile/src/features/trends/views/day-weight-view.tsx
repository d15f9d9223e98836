import { sortBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WeightReadingsChart } from '../../../components/charts/weight-readings-chart';
import { listStoredWeights } from '../../../database/weight-entries';
import { getEntryMinuteOfDay } from '../../../domain/entry-time';
import { getSingleDayRange } from '../../../domain/local-date';
import { useFormatters } from '../../../hooks/use-formatters';
import { useLocalQuery } from '../../../hooks/use-local-query';
import { MetricHeadline } from './metric-headline';
import { convertMinuteToX, useClockAxis } from './use-clock-axis';
import type { DayViewProps } from './view-props';

/** Every reading of the day. The headline is the first one, which is the day's weight. */
export function DayWeightView({ summary: { localDate, goals }, value }: DayViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const xAxis = useClockAxis();
  const weights = useLocalQuery(['storedWeights', localDate], (database) =>
    listStoredWeights(database, getSingleDayRange(localDate)),
  );
  const readings = weights.map((weight) => {
    const minuteOfDay = getEntryMinuteOfDay(weight);
    return { x: convertMinuteToX(minuteOfDay), weightKg: weight.weightKg, title: formatTime(minuteOfDay) };
  });
  const context = t(readings.length > 1 ? 'trends.readings.first' : 'trends.readings.only', {
    time: readings[0]?.title,
  });
  return (
    <>
      <MetricHeadline metric="weight" value={value} context={context} />
      <WeightReadingsChart
        periodLabel={t('trends.chart.throughDay')}
        xAxis={xAxis}
        readings={sortBy(readings, ['x'])}
        targetsKg={[goals.targetWeightKg]}
      />
    </>
  );
}
