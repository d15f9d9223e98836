import { eq } from 'drizzle-orm';
import type { MealEntry } from '../domain/entries';
import type { DateRange, LocalDate } from '../domain/local-date';
import type { MealSlot } from '../domain/meal-slots';
import { INSERTION_ORDER, matchDateRange, type Database } from './database';
import { mealEntries } from './schema';

export function listMealEntries(database: Database, dateRange: DateRange): MealEntry[] {
  return database
    .select()
    .from(mealEntries)
    .where(matchDateRange(mealEntries.localDate, dateRange))
    .orderBy(mealEntries.localDate, mealEntries.occurredAt, INSERTION_ORDER)
    .all();
}

export function listLoggedSlots(database: Database, localDate: LocalDate): MealSlot[] {
  const rows = database
    .selectDistinct({ slot: mealEntries.slot })
    .from(mealEntries)
    .where(eq(mealEntries.localDate, localDate))
    .all();
  return rows.map(({ slot }) => slot);
}
