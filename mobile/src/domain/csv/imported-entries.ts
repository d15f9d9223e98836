import { extent } from 'd3-array';
import type { ExerciseEntry, MealEntry, WeightEntry } from '../entries';
import type { DateRange } from '../local-date';
import type { MealTimes } from '../meal-slots';
import type { NumberFormat } from './read-cells';
import type { RowTime, TimeOptions } from './read-row-time';

type Imported<Entry> = Omit<Entry, 'id' | 'source' | 'healthSampleId'> & RowTime;

export type ImportedMeal = Imported<MealEntry>;
export type ImportedExercise = Imported<ExerciseEntry>;
export type ImportedWeight = Imported<WeightEntry>;

export interface ImportedEntries {
  meals: ImportedMeal[];
  exercises: ImportedExercise[];
  weights: ImportedWeight[];
}

/** Everything that is decided once for the whole file. */
export interface RowOptions extends NumberFormat, TimeOptions {
  mealTimes: MealTimes;
}

export function countEntries({ meals, exercises, weights }: ImportedEntries): number {
  return meals.length + exercises.length + weights.length;
}

/** Returns null if there are no entries. */
export function findDateRange({ meals, exercises, weights }: ImportedEntries): DateRange | null {
  const [startDate, endDate] = extent([...meals, ...exercises, ...weights], (entry) => entry.localDate);
  return startDate === undefined ? null : { startDate, endDate };
}
