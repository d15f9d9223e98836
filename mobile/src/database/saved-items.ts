import { desc, eq } from 'drizzle-orm';
import type { SavedExercise, SavedItem, SavedMeal } from '../domain/saved-items';
import type { Database } from './database';
import { savedExercises, savedMeals } from './schema';

const SAVED_ITEM_TABLES = { meal: savedMeals, exercise: savedExercises };

export function listSavedMeals(database: Database): SavedMeal[] {
  return database.select().from(savedMeals).orderBy(desc(savedMeals.isFavorite), savedMeals.name).all();
}

export function findSavedMealByBarcode(database: Database, barcode: string): SavedMeal | null {
  return database.select().from(savedMeals).where(eq(savedMeals.barcode, barcode)).get() ?? null;
}

export function listSavedExercises(database: Database): SavedExercise[] {
  return database
    .select()
    .from(savedExercises)
    .orderBy(desc(savedExercises.isFavorite), savedExercises.name)
    .all();
}

export function listSavedItems(database: Database): SavedItem[] {
  return [
    ...listSavedMeals(database).map((item): SavedItem => ({ kind: 'meal', ...item })),
    ...listSavedExercises(database).map((item): SavedItem => ({ kind: 'exercise', ...item })),
  ];
}

/** Inserts the item, or replaces the one with its ID. */
export function upsertSavedItem(database: Database, { kind, ...row }: SavedItem): void {
  const table = SAVED_ITEM_TABLES[kind];
  database.insert(table).values(row).onConflictDoUpdate({ target: table.id, set: row }).run();
}

export function deleteSavedItem(database: Database, { kind, id }: Pick<SavedItem, 'kind' | 'id'>): void {
  const table = SAVED_ITEM_TABLES[kind];
  database.delete(table).where(eq(table.id, id)).run();
}
