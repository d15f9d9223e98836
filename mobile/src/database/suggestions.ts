import { count, desc, max } from 'drizzle-orm';
import type { Exercise, Food } from '../domain/entries';
import { getTrailingRange, type LocalDate } from '../domain/local-date';
import { rankSuggestions, type RecentUse, type Suggestion } from '../domain/suggestions';
import { matchDateRange, type Database } from './database';
import { listSavedExercises, listSavedMeals } from './saved-items';
import { exerciseEntries, mealEntries } from './schema';

type NamedEntryTable = typeof mealEntries | typeof exerciseEntries;

const HISTORY_DAY_COUNT = 180;

function listRecentUses<Table extends NamedEntryTable>(
  database: Database,
  table: Table,
  today: LocalDate,
): RecentUse<Table['$inferSelect']>[] {
  const entryTable: NamedEntryTable = table;
  const lastUsedAt = max(entryTable.occurredAt);
  // With a single max() aggregate, SQLite takes the other columns from the row that has the maximum.
  return database
    .select({ item: entryTable, useCount: count(), lastUsedDate: entryTable.localDate, lastUsedAt })
    .from(entryTable)
    .where(matchDateRange(entryTable.localDate, getTrailingRange(today, HISTORY_DAY_COUNT)))
    .groupBy(entryTable.name)
    .orderBy(desc(lastUsedAt))
    .all();
}

export function listFoodSuggestions(database: Database, today: LocalDate): Suggestion<Food>[] {
  return rankSuggestions<Food>(listSavedMeals(database), listRecentUses(database, mealEntries, today), today);
}

export function listExerciseSuggestions(database: Database, today: LocalDate): Suggestion<Exercise>[] {
  return rankSuggestions<Exercise>(
    listSavedExercises(database),
    listRecentUses(database, exerciseEntries, today),
    today,
  );
}
