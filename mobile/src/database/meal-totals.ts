import { count, sql, type Column, type SQL } from 'drizzle-orm';
import type { MealTotals } from '../domain/daily-summary';
import type { DateRange, LocalDate } from '../domain/local-date';
import type { Database } from './database';
import { defineRangeQuery, matchRequestedRange } from './range-query';
import { mealEntries } from './schema';

const { localDate, kcal, proteinG, fatG, carbG, saltG } = mealEntries;

function sumGrams(column: Column): SQL<number | null> {
  return sql`sum(${column})`;
}

function sumCoveredKcal(column: Column): SQL<number> {
  return sql`total(${kcal}) filter (where ${column} is not null)`;
}

const listMealSums = defineRangeQuery(
  {
    localDate,
    mealCount: count(),
    kcal: sql<number>`sum(${kcal})`,
    proteinG: sumGrams(proteinG),
    proteinMealCount: count(proteinG),
    proteinMealKcal: sumCoveredKcal(proteinG),
    fatG: sumGrams(fatG),
    fatMealCount: count(fatG),
    fatMealKcal: sumCoveredKcal(fatG),
    carbG: sumGrams(carbG),
    carbMealCount: count(carbG),
    carbMealKcal: sumCoveredKcal(carbG),
    saltG: sumGrams(saltG),
    saltMealCount: count(saltG),
    saltMealKcal: sumCoveredKcal(saltG),
  },
  (select) => select.from(mealEntries).where(matchRequestedRange(localDate)).groupBy(localDate),
);

export function sumMealsByDate(
  database: Database,
  dateRange: DateRange,
): (MealTotals & { localDate: LocalDate })[] {
  return listMealSums(database, dateRange).map((row) => ({
    localDate: row.localDate,
    mealCount: row.mealCount,
    kcal: row.kcal,
    protein: {
      grams: row.proteinG,
      coveredMealCount: row.proteinMealCount,
      coveredKcal: row.proteinMealKcal,
    },
    fat: { grams: row.fatG, coveredMealCount: row.fatMealCount, coveredKcal: row.fatMealKcal },
    carb: { grams: row.carbG, coveredMealCount: row.carbMealCount, coveredKcal: row.carbMealKcal },
    salt: { grams: row.saltG, coveredMealCount: row.saltMealCount, coveredKcal: row.saltMealKcal },
  }));
}
