import { sql } from 'drizzle-orm';
import type { ExerciseEntry } from '../domain/entries';
import type { DateRange } from '../domain/local-date';
import { INSERTION_ORDER, matchDateRange, type Database } from './database';
import { defineRangeQuery, matchRequestedRange } from './range-query';
import { exerciseEntries } from './schema';

export function listExerciseEntries(database: Database, dateRange: DateRange): ExerciseEntry[] {
  return database
    .select()
    .from(exerciseEntries)
    .where(matchDateRange(exerciseEntries.localDate, dateRange))
    .orderBy(exerciseEntries.localDate, exerciseEntries.occurredAt, INSERTION_ORDER)
    .all();
}

export const sumExerciseByDate = defineRangeQuery(
  {
    localDate: exerciseEntries.localDate,
    kcal: sql<number>`sum(${exerciseEntries.kcal})`,
    untrackedKcal: sql<number>`total(${exerciseEntries.kcal}) filter (where ${exerciseEntries.isUntracked})`,
    durationMinutes: sql<number>`sum(${exerciseEntries.durationMinutes})`,
  },
  (select) =>
    select
      .from(exerciseEntries)
      .where(matchRequestedRange(exerciseEntries.localDate))
      .groupBy(exerciseEntries.localDate),
);
