import type { LocalDate } from '../domain/local-date';
import type { MealSlot } from '../domain/meal-slots';
import type { Database } from './database';
import { estimateDrafts, SINGLETON_ID } from './schema';

/** The typed text of a meal estimate, and the meal that it is for. */
export interface EstimateDraft {
  description: string;
  localDate: LocalDate;
  slot: MealSlot;
}

export function findEstimateDraft(database: Database): EstimateDraft | null {
  const { description, localDate, slot } = estimateDrafts;
  return database.select({ description, localDate, slot }).from(estimateDrafts).get() ?? null;
}

export function saveEstimateDraft(database: Database, draft: EstimateDraft): void {
  database
    .insert(estimateDrafts)
    .values({ id: SINGLETON_ID, ...draft })
    .onConflictDoUpdate({ target: estimateDrafts.id, set: draft })
    .run();
}

export function deleteEstimateDraft(database: Database): void {
  database.delete(estimateDrafts).run();
}
