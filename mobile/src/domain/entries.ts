import type { EntryTime } from './entry-time';
import type { MealSlot } from './meal-slots';
import type { Nutrition } from './nutrition';

/** One serving of a food or dish. */
export interface Food extends Nutrition {
  name: string;
  /** The mass that the nutrition values describe, if known. */
  amountG: number | null;
}

export interface Exercise {
  name: string;
  durationMinutes: number;
  /** Active energy. */
  kcal: number;
}

export interface MealEntry extends Food, EntryTime {
  id: string;
  slot: MealSlot;
  source: 'manual' | 'saved' | 'ai' | 'catalog' | 'barcode' | 'import';
  aiComment: string | null;
}

export interface ExerciseEntry extends Exercise, EntryTime {
  id: string;
  source: 'manual' | 'saved' | 'ai' | 'import';
  /** True if no phone or watch recorded it, so that it adds to the health store's active energy. */
  isUntracked: boolean;
}

export interface WeightEntry extends EntryTime {
  id: string;
  weightKg: number;
  bodyFatPercent: number | null;
  source: 'manual' | 'health' | 'import';
  healthSampleId: string | null;
}

export type Entry =
  | ({ kind: 'meal' } & MealEntry)
  | ({ kind: 'exercise' } & ExerciseEntry)
  | ({ kind: 'weight' } & WeightEntry);

export type EntryKind = Entry['kind'];

export const ENTRY_KINDS: EntryKind[] = ['meal', 'exercise', 'weight'];

export function pickFood({ name, amountG, kcal, proteinG, fatG, carbG, saltG }: Food): Food {
  return { name, amountG, kcal, proteinG, fatG, carbG, saltG };
}

export function pickExercise({ name, durationMinutes, kcal }: Exercise): Exercise {
  return { name, durationMinutes, kcal };
}
