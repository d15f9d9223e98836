import { eq } from 'drizzle-orm';
import type { DateRange, LocalDate } from '../domain/local-date';
import type { Database } from './database';
import { defineRangeQuery, matchRequestedRange } from './range-query';
import { excludedDays } from './schema';

const listExcludedDays = defineRangeQuery({ localDate: excludedDays.localDate }, (select) =>
  select.from(excludedDays).where(matchRequestedRange(excludedDays.localDate)),
);

export function listExcludedDates(database: Database, dateRange: DateRange): LocalDate[] {
  return listExcludedDays(database, dateRange).map(({ localDate }) => localDate);
}

export function setDayExcluded(database: Database, localDate: LocalDate, isExcluded: boolean): void {
  if (isExcluded) database.insert(excludedDays).values({ localDate }).onConflictDoNothing().run();
  else database.delete(excludedDays).where(eq(excludedDays.localDate, localDate)).run();
}
