import { getDailySummary, listDailySummaries } from '../database/daily-summaries';
import { getTodayOverview, type TodayOverview } from '../database/today-overview';
import type { DailySummary } from '../domain/daily-summary';
import { getLocalDate, type DateRange, type LocalDate } from '../domain/local-date';
import { useLocalQuery } from './use-local-query';
import { useNow } from './use-now';

export function useDailySummaries({ startDate, endDate }: DateRange): DailySummary[] {
  const now = useNow();
  // Only today's summary depends on the time.
  const timeKey = endDate < getLocalDate(now) ? null : now;
  return useLocalQuery(['dailySummaries', startDate, endDate, timeKey], (database) =>
    listDailySummaries(database, { startDate, endDate }, now),
  );
}

/** `localDate` must not be after today. */
export function useDailySummary(localDate: LocalDate): DailySummary {
  const now = useNow();
  return useLocalQuery(['dailySummary', localDate, now], (database) =>
    getDailySummary(database, localDate, now),
  );
}

export function useTodayOverview(): TodayOverview {
  const now = useNow();
  return useLocalQuery(['todayOverview', now], (database) => getTodayOverview(database, now));
}
