import { useTranslation } from 'react-i18next';
import { BUCKET_SIZES, type Bucket, type PeriodData } from '../../domain/chart-buckets';
import { useFormatters } from '../../hooks/use-formatters';
import { useToday } from '../../hooks/use-now';
import type { XAxis } from '../../ui/charts/chart-types';

interface PeriodAxis {
  xAxis: XAxis;
  formatBucket: (bucket: Bucket) => string;
  /** Returns "Daily average of 6 days" for a week's or a month's bucket, and nothing for a day's. */
  describeAverage: (dayCount: number) => string[];
}

const LABEL_FORMATS = {
  day: { interval: 1, style: 'monthDay' },
  week: { interval: 1, style: 'shortWeekday' },
  month: { interval: 7, style: 'dayNumber' },
  quarter: { interval: 4, style: 'monthDay' },
  year: { interval: 1, style: 'narrowMonth' },
} as const;

export function usePeriodAxis({ period, buckets }: PeriodData): PeriodAxis {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatters();
  const today = useToday();
  const bucketSize = BUCKET_SIZES[period.size];
  const { interval, style } = LABEL_FORMATS[period.size];
  const labels = buckets.flatMap(({ startDate }, index) =>
    index % interval === 0 ? [{ x: index + 0.5, text: formatDate(startDate, style) }] : [],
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
