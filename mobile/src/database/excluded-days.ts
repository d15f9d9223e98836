import { eq } from 'drizzle-orm';
import type { DateRange, LocalDate } from '../domain/local-date';
import { matchDateRange, type Database } from './database';
import { excludedDays } from './schema';

export function listExcludedDates(database: Database, dateRange: DateRange): LocalDate[] {
  const rows = database
    .select()
    .from(excludedDays)
    .where(matchDateRange(excludedDays.localDate, dateRange))
    .all();
  return rows.map(({ localDate }) => localDate);
}

export function setDayExcluded(database: Database, localDate: LocalDate, isExcluded: boolean): void {
  if (isExcluded) database.insert(excludedDays).values({ localDate }).onConflictDoNothing().run();
  else database.delete(excludedDays).where(eq(excludedDays.localDate, localDate)).run();
}
