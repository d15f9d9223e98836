import { useTranslation } from 'react-i18next';
import { getEntryMinuteOfDay, type EntryTime } from '../domain/entry-time';
import { addDays, type LocalDate } from '../domain/local-date';
import { useFormatters } from './use-formatters';
import { useToday } from './use-now';

interface RelativeDateFormatters {
  /** Returns "Today", "Yesterday" or the date, with the year if it is not the current one. */
  formatRelativeDate: (localDate: LocalDate) => string;
  formatRelativeTime: (time: EntryTime) => string;
}

export function useRelativeDates(): RelativeDateFormatters {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const today = useToday();

  function formatRelativeDate(localDate: LocalDate): string {
    if (localDate === today) return t('common.today');
    if (localDate === addDays(today, -1)) return t('common.yesterday');
    return formatDate(localDate, localDate.slice(0, 4) === today.slice(0, 4) ? 'monthDay' : 'yearMonthDay');
  }

  function formatRelativeTime(time: EntryTime): string {
    return t('common.dateWithTime', {
      date: formatRelativeDate(time.localDate),
      time: formatTime(getEntryMinuteOfDay(time)),
    });
  }

  return { formatRelativeDate, formatRelativeTime };
}
