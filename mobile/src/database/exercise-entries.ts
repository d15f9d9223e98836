import { sql } from 'drizzle-orm';
import type { ExerciseTotals } from '../domain/daily-summary';
import type { ExerciseEntry } from '../domain/entries';
import type { DateRange, LocalDate } from '../domain/local-date';
import { INSERTION_ORDER, matchDateRange, type Database } from './database';
import { exerciseEntries } from './schema';

export function listExerciseEntries(database: Database, dateRange: DateRange): ExerciseEntry[] {
  return database
    .select()
    .from(exerciseEntries)
    .where(matchDateRange(exerciseEntries.localDate, dateRange))
    .orderBy(exerciseEntries.localDate, exerciseEntries.occurredAt, INSERTION_ORDER)
    .all();
}

export function sumExerciseByDate(
  database: Database,
  dateRange: DateRange,
): (ExerciseTotals & { localDate: LocalDate })[] {
  const { localDate, kcal, isUntracked, durationMinutes } = exerciseEntries;
  return database
    .select({
      localDate,
      kcal: sql<number>`sum(${kcal})`,
      untrackedKcal: sql<number>`total(${kcal}) filter (where ${isUntracked})`,
      durationMinutes: sql<number>`sum(${durationMinutes})`,
    })
    .from(exerciseEntries)
    .where(matchDateRange(localDate, dateRange))
    .groupBy(localDate)
    .all();
}
