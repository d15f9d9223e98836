import type { ReactElement } from 'react';
import { MetricBarChart, type BarBreakdown } from '../../../components/charts/metric-bar-chart';
import { StatisticsHeadline } from './statistics-headline';
import { useMetricOverlay } from './use-chart-overlay';
import type { PeriodViewProps } from './view-props';

export function BarsView({
  breakdown,
  ...props
}: PeriodViewProps & { breakdown?: BarBreakdown }): ReactElement {
  const overlay = useMetricOverlay(props);
  return (
    <>
      <StatisticsHeadline {...props} />
      <MetricBarChart data={props.data} metric={props.metric} breakdown={breakdown} overlay={overlay} />
    </>
  );
}
