import { count, eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { MealTotals, NutrientTotal } from '../domain/daily-summary';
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

function sumNutrient(column: Column): { [Key in keyof NutrientTotal]: SQL<NutrientTotal[Key]> } {
  return {
    grams: sql<number | null>`sum(${column})`,
    coveredMealCount: count(column),
    coveredKcal: sql<number>`total(${mealEntries.kcal}) filter (where ${column} is not null)`,
  };
}

export function sumMealsByDate(
  database: Database,
  dateRange: DateRange,
): (MealTotals & { localDate: LocalDate })[] {
  return database
    .select({
      localDate: mealEntries.localDate,
      mealCount: count(),
      kcal: sql<number>`sum(${mealEntries.kcal})`,
      protein: sumNutrient(mealEntries.proteinG),
      fat: sumNutrient(mealEntries.fatG),
      carb: sumNutrient(mealEntries.carbG),
      salt: sumNutrient(mealEntries.saltG),
    })
    .from(mealEntries)
    .where(matchDateRange(mealEntries.localDate, dateRange))
    .groupBy(mealEntries.localDate)
    .all();
}
