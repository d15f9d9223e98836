import type { ReactElement } from 'react';
import { BalanceChart } from '../../../components/charts/balance-chart';
import { BalanceTotals } from './balance-totals';
import { RunningTotalChart } from './running-total-chart';
import { StatisticsHeadline } from './statistics-headline';
import { useMetricOverlay } from './use-chart-overlay';
import type { PeriodViewProps } from './view-props';

const PLOT_HEIGHT = 156;

export function BalanceView(props: PeriodViewProps): ReactElement {
  const { data, statistics, config } = props;
  const overlay = useMetricOverlay(props);
  return (
    <>
      <StatisticsHeadline {...props} />
      {config.isCumulative ? (
        <RunningTotalChart data={data} totalKcal={statistics.total} plotHeight={PLOT_HEIGHT} />
      ) : (
        <BalanceChart data={data} overlay={overlay} plotHeight={PLOT_HEIGHT} />
      )}
      <BalanceTotals summaries={data.summaries} isCumulative={config.isCumulative} />
    </>
  );
}
