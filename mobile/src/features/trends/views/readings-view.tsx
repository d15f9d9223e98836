import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMetricFormat } from '../../../components/charts/use-metric-format';
import { useSeriesChart } from '../../../components/charts/use-series-chart';
import { useWeightChangeFormatter } from '../../../components/charts/use-weight-change-formatter';
import { METRIC_STYLES } from '../../../components/icon-styles';
import { BUCKET_SIZES } from '../../../domain/chart-buckets';
import { METRIC_SELECTORS } from '../../../domain/metrics';
import { calculateWeightChangeKg } from '../../../domain/weight-change';
import { useFormatters } from '../../../hooks/use-formatters';
import { useRelativeDates } from '../../../hooks/use-relative-dates';
import type { LegendItem, TooltipContent } from '../../../ui/charts/chart-types';
import { LineChart, markReadings } from '../../../ui/charts/line-chart';
import { MetricHeadline } from './metric-headline';
import { useMetricOverlay } from './use-chart-overlay';
import type { PeriodViewProps } from './view-props';

/** The period's latest daily value, with the change in weight or the average body fat. */
function ReadingsHeadline({ metric, data, statistics }: PeriodViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatChange = useWeightChangeFormatter();
  const { formatRelativeDate } = useRelativeDates();
  const { formatValue } = useMetricFormat(metric);
  const selectValue = METRIC_SELECTORS[metric];
  const days = data.summaries.filter((day) => selectValue(day) !== null);
  const firstDate = days[0]?.localDate ?? data.period.startDate;

  function describeReadings(): string {
    if (days.length === 1) return formatRelativeDate(firstDate);
    const changeKg = metric === 'weight' ? calculateWeightChangeKg(days) : null;
    if (changeKg === null) return t('trends.readings.average', { value: formatValue(statistics.average) });
    return t('trends.readings.change', {
      change: formatChange(changeKg),
      date: formatDate(firstDate, 'monthDay'),
    });
  }

  return (
    <MetricHeadline
      metric={metric}
      value={days.map(selectValue).at(-1) ?? statistics.average}
      context={describeReadings()}
    />
  );
}

/** A line that joins the readings. With a moving average, that is the line and the readings are dots. */
export function ReadingsView(props: PeriodViewProps): ReactElement {
  const { metric, data } = props;
  const { t } = useTranslation();
  const { axisFactor } = useMetricFormat(metric);
  const { series, frameProps, goalLegend, buildTooltip } = useSeriesChart(data, metric);
  const overlay = useMetricOverlay(props);
  const { color } = METRIC_STYLES[metric];
  const readings = series.flatMap((item, index) =>
    item.statistics ? [{ x: index + 0.5, value: item.statistics.average * axisFactor, item }] : [],
  );
  const readingsLegend: LegendItem = { label: t(`trends.readings.${BUCKET_SIZES[data.period.size]}`), color };

  function describeMarker(index: number): TooltipContent | undefined {
    const item = readings[index]?.item;
    return item && buildTooltip(item, overlay.describeBucket(item.bucket));
  }

  const chartProps = { ...frameProps, color, describeMarker };
  return (
    <>
      <ReadingsHeadline {...props} />
      {overlay.kind === 'movingAverage' ? (
        <LineChart
          {...chartProps}
          points={overlay.lines.flat()}
          markers={readings.map((reading) => ({ ...reading, variant: 'lightDot' }))}
          legend={[
            { ...readingsLegend, mark: 'lightDot' },
            ...overlay.legend.map((item) => ({ ...item, color })),
            ...goalLegend,
          ]}
        />
      ) : (
        <LineChart
          {...chartProps}
          points={readings}
          markers={markReadings(readings)}
          overlayLines={overlay.lines}
          legend={[readingsLegend, ...goalLegend, ...overlay.legend]}
        />
      )}
    </>
  );
}
