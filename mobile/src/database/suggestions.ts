import { count, desc, max } from 'drizzle-orm';
import type { Exercise, MealEntry } from '../domain/entries';
import { getTrailingRange, type DateRange, type LocalDate } from '../domain/local-date';
import type { MealSlot } from '../domain/meal-slots';
import type { SourcedFood } from '../domain/portions';
import { rankSuggestions, type RecentUse, type Suggestion } from '../domain/suggestions';
import { matchDateRange, type Database } from './database';
import { listMealEntries } from './meal-entries';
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

export function listSlotEntries(database: Database, slot: MealSlot, dateRange: DateRange): MealEntry[] {
  return listMealEntries(database, dateRange).filter((entry) => entry.slot === slot);
}

export function listFoodSuggestions(database: Database, today: LocalDate): Suggestion<SourcedFood>[] {
  return rankSuggestions<SourcedFood>(
    listSavedMeals(database).map((meal) => ({ ...meal, source: 'saved' })),
    listRecentUses(database, mealEntries, today),
    today,
  );
}

export function listExerciseSuggestions(database: Database, today: LocalDate): Suggestion<Exercise>[] {
  return rankSuggestions<Exercise>(
    listSavedExercises(database),
    listRecentUses(database, exerciseEntries, today),
    today,
  );
}
