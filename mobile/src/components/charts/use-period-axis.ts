import { useTranslation } from 'react-i18next';
import { BUCKET_SIZES, type Bucket, type PeriodData } from '../../domain/chart-buckets';
import type { PeriodSize } from '../../domain/period';
import { useFormatters } from '../../hooks/use-formatters';
import { useToday } from '../../hooks/use-now';
import type { XAxis } from '../../ui/charts/chart-types';

interface PeriodAxis {
  xAxis: XAxis;
  formatBucket: (bucket: Bucket) => string;
  /** Returns "Daily average of 6 days" for a week's or a month's bucket, and nothing for a day's. */
  describeAverage: (dayCount: number) => string[];
}

const LABEL_STYLES = {
  day: 'monthDay',
  week: 'shortWeekday',
  month: 'dayNumber',
  quarter: 'shortMonth',
  year: 'narrowMonth',
} as const;

/** A month labels every seventh day, and a quarter the middle week of each month. */
function hasLabel(size: PeriodSize, { startDate, endDate }: Bucket, index: number): boolean {
  if (size === 'month') return index % 7 === 0;
  if (size !== 'quarter') return true;
  const middleDate = `${startDate.slice(0, 7)}-15`;
  return startDate <= middleDate && middleDate <= endDate;
}

export function usePeriodAxis({ period, buckets }: PeriodData): PeriodAxis {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatters();
  const today = useToday();
  const bucketSize = BUCKET_SIZES[period.size];
  const labels = buckets.flatMap((bucket, index) =>
    hasLabel(period.size, bucket, index)
      ? [{ x: index + 0.5, text: formatDate(bucket.startDate, LABEL_STYLES[period.size]) }]
      : [],
  );

  function formatBucket(bucket: Bucket): string {
    if (bucketSize === 'month') return formatDate(bucket.startDate, 'yearMonth');
    if (bucketSize === 'week') return formatDateRange(bucket);
    return bucket.startDate === today
      ? t('common.today')
      : formatDate(bucket.startDate, 'shortWeekdayMonthDay');
  }

  return {
    xAxis: { slotCount: buckets.length, labels },
    formatBucket,
    describeAverage: (count) => (bucketSize === 'day' ? [] : [t('trends.chart.averageOf', { count })]),
  };
}
