import { eq } from 'drizzle-orm';
import type { Entry } from '../domain/entries';
import { compareEntryTimes } from '../domain/entry-time';
import type { DateRange } from '../domain/local-date';
import type { Database } from './database';
import { listExerciseEntries } from './exercise-entries';
import { listMealEntries } from './meal-entries';
import { exerciseEntries, mealEntries, weightEntries } from './schema';
import { detachFromHealthStore, listWeightEntries } from './weight-entries';

const ENTRY_TABLES = { meal: mealEntries, exercise: exerciseEntries, weight: weightEntries };

/** Lists entries of every kind in time order. */
export function listEntries(database: Database, dateRange: DateRange): Entry[] {
  return [
    ...listWeightEntries(database, dateRange).map((entry): Entry => ({ kind: 'weight', ...entry })),
    ...listMealEntries(database, dateRange).map((entry): Entry => ({ kind: 'meal', ...entry })),
    ...listExerciseEntries(database, dateRange).map((entry): Entry => ({ kind: 'exercise', ...entry })),
  ].sort(compareEntryTimes);
}

/** Inserts each entry, or replaces the one with its ID. Writes all or none. */
export function saveEntries(database: Database, entries: readonly Entry[]): void {
  database.transaction((transaction) => {
    for (const { kind, ...row } of entries) {
      if (kind === 'weight') detachFromHealthStore(transaction, row.id);
      const table = ENTRY_TABLES[kind];
      transaction.insert(table).values(row).onConflictDoUpdate({ target: table.id, set: row }).run();
    }
  });
}

export function deleteEntries(database: Database, entries: readonly Pick<Entry, 'kind' | 'id'>[]): void {
  database.transaction((transaction) => {
    for (const { kind, id } of entries) {
      if (kind === 'weight') detachFromHealthStore(transaction, id);
      transaction.delete(ENTRY_TABLES[kind]).where(eq(ENTRY_TABLES[kind].id, id)).run();
    }
  });
}

export function hasMealOrExercise(database: Database): boolean {
  return [mealEntries, exerciseEntries].some(
    (table) => database.select({ id: table.id }).from(table).limit(1).get() !== undefined,
  );
}
