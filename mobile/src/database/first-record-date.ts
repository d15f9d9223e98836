import { min } from 'drizzle-orm';
import type { LocalDate } from '../domain/local-date';
import type { Database } from './database';
import { bodyFatSamples, exerciseEntries, healthDays, mealEntries, weightEntries } from './schema';

/** Returns the earliest day with an entry or health data, or null if there is none. */
export function findFirstRecordDate(database: Database): LocalDate | null {
  const firstDates = [mealEntries, exerciseEntries, weightEntries, bodyFatSamples, healthDays].flatMap(
    (table) =>
      database
        .select({ firstDate: min(table.localDate) })
        .from(table)
        .get()?.firstDate ?? [],
  );
  return firstDates.sort()[0] ?? null;
}
