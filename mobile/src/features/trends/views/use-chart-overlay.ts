import { useTranslation } from 'react-i18next';
import { NO_OVERLAY, type ChartOverlay } from '../../../components/charts/chart-overlay';
import { useMetricFormat } from '../../../components/charts/use-metric-format';
import { listDailySummaries } from '../../../database/daily-summaries';
import { resolveAverageRange } from '../../../domain/card-configs';
import type { Bucket } from '../../../domain/chart-buckets';
import type { DailySummary } from '../../../domain/daily-summary';
import { getLocalDate, type DateRange } from '../../../domain/local-date';
import { calculateStatistics, METRIC_SELECTORS } from '../../../domain/metrics';
import { getLeadingRange, listMovingWindows } from '../../../domain/moving-average';
import { useHasPlus } from '../../../hooks/use-account';
import { useFormatters } from '../../../hooks/use-formatters';
import { useLocalQuery } from '../../../hooks/use-local-query';
import { useNow, useToday } from '../../../hooks/use-now';
import { buildLevelLines, buildMovingAverageLines, type AverageFunction } from './overlay-lines';
import type { PeriodViewProps } from './view-props';

interface Averaging {
  /** One for each line of the overlay. */
  averageFunctions: AverageFunction[];
  /** Returns null if `days` have no value. */
  formatAverage: (days: readonly DailySummary[]) => string | null;
}

/** Reads nothing if `dateRange` is null. */
function useOverlaySummaries(dateRange: DateRange | null): DailySummary[] {
  const now = useNow();
  const timeKey = dateRange?.endDate === getLocalDate(now) ? now : null;
  return useLocalQuery(['overlaySummaries', dateRange, timeKey], (database) =>
    dateRange ? listDailySummaries(database, dateRange, now) : [],
  );
}

/** Returns the overlay that the card's menu selects. Without Plus there is none, whatever is stored. */
export function useChartOverlay(
  { data, config }: PeriodViewProps,
  { averageFunctions, formatAverage }: Averaging,
): ChartOverlay {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const kind = useHasPlus() ? config.overlay : 'none';
  const averageRange = resolveAverageRange(config, useToday());
  const dateRanges = { none: null, movingAverage: getLeadingRange(data.period), rangeAverage: averageRange };
  const summaries = useOverlaySummaries(dateRanges[kind]);
  if (kind === 'none') return NO_OVERLAY;

  if (kind === 'rangeAverage') {
    const label = t('trends.overlay.rangeLegend', {
      dates: formatDateRange(averageRange),
      value: formatAverage(summaries) ?? t('trends.chart.noValue'),
    });
    const levels = averageFunctions.map((calculateAverage) => calculateAverage(summaries));
    return {
      ...NO_OVERLAY,
      kind,
      lines: buildLevelLines(levels, data.buckets.length),
      legend: [{ label, color: 'text', mark: 'solid' }],
    };
  }

  const label = t('trends.overlay.kinds.movingAverage');
  const windows = listMovingWindows(data, summaries);

  function describeBucket({ startDate, dayCount }: Bucket): string[] {
    const movingWindow = windows.find(({ summary }) => summary.localDate === startDate);
    const value = movingWindow && dayCount === 1 ? formatAverage(movingWindow.days) : null;
    return value === null ? [] : [t('common.labelWithValue', { label, value })];
  }

  return {
    kind,
    lines: averageFunctions.flatMap((calculateAverage) => buildMovingAverageLines(windows, calculateAverage)),
    legend: [{ label, color: 'text', mark: 'solid' }],
    describeBucket,
  };
}

/** The overlay of a card that charts one metric. */
export function useMetricOverlay(props: PeriodViewProps): ChartOverlay {
  const { axisFactor, formatValue } = useMetricFormat(props.metric);
  const selectValue = METRIC_SELECTORS[props.metric];

  function calculateAxisAverage(days: readonly DailySummary[]): number | null {
    const statistics = calculateStatistics(days, selectValue);
    return statistics && statistics.average * axisFactor;
  }

  function formatAverage(days: readonly DailySummary[]): string | null {
    const statistics = calculateStatistics(days, selectValue);
    return statistics && formatValue(statistics.average);
  }

  return useChartOverlay(props, { averageFunctions: [calculateAxisAverage], formatAverage });
}
