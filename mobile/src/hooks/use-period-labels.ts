import { useTranslation } from 'react-i18next';
import type { Period } from '../domain/period';
import { useFormatters } from './use-formatters';
import { useToday } from './use-now';

interface PeriodLabels {
  /** Leaves out the year of a day or a week in the current year. */
  formatPeriod: (period: Period) => string;
  formatPeriodWithYear: (period: Period) => string;
}

export function usePeriodLabels(): PeriodLabels {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatters();
  const currentYear = useToday().slice(0, 4);

  function formatPeriodWithYear(period: Period): string {
    const { size, startDate, endDate } = period;
    const year = startDate.slice(0, 4);
    switch (size) {
      case 'day':
        return t('trends.period.withYear', { dates: formatDate(startDate, 'shortWeekdayMonthDay'), year });
      case 'week': {
        const dates = formatDateRange(period);
        return endDate.startsWith(year) ? t('trends.period.withYear', { dates, year }) : dates;
      }
      case 'month':
        return formatDate(startDate, 'yearMonth');
      case 'quarter':
        return t('trends.period.quarter', {
          start: formatDate(startDate, 'shortMonth'),
          end: formatDate(endDate, 'shortMonth'),
          year,
        });
      case 'year':
        return formatDate(startDate, 'year');
    }
  }

  function formatPeriod(period: Period): string {
    const isInCurrentYear = period.startDate.startsWith(currentYear);
    if (isInCurrentYear && period.size === 'day') return formatDate(period.startDate, 'shortWeekdayMonthDay');
    if (isInCurrentYear && period.size === 'week') return formatDateRange(period);
    return formatPeriodWithYear(period);
  }

  return { formatPeriod, formatPeriodWithYear };
}
