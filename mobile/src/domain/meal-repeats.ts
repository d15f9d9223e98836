import { groupBy, maxBy, uniq } from 'es-toolkit/array';
import { pickFood, type Entry, type MealEntry } from './entries';
import type { EntryTime } from './entry-time';
import type { MealSlot } from './meal-slots';
import type { SourcedFood } from './portions';
import { normalizeSearchText } from './search-text';

const MIN_USUAL_MEAL_DAY_COUNT = 2;

/** An entry made in the app keeps the source of the one it repeats, unless that one was imported. */
export function getRepeatSource<Source extends string>(source: Source): Source | 'manual' {
  return source === 'import' ? 'manual' : source;
}

export function buildMealEntries(
  foods: readonly SourcedFood[],
  { time, slot }: { time: EntryTime; slot: MealSlot },
  generateId: () => string,
): Entry[] {
  return foods.map((food) => ({
    kind: 'meal',
    id: generateId(),
    ...time,
    ...pickFood(food),
    slot,
    source: getRepeatSource(food.source),
    aiComment: null,
  }));
}

function buildMealKey(meal: readonly MealEntry[]): string {
  return JSON.stringify(uniq(meal.map(({ name }) => normalizeSearchText(name))).sort());
}

/**
 * Finds the combination of foods that was logged on the most days, and returns its latest entries.
 * Of equally frequent combinations the latest wins. `slotEntries` are one slot's, in time order.
 */
export function findUsualMeal(slotEntries: readonly MealEntry[]): MealEntry[] | null {
  const mealsNewestFirst = Object.values(groupBy(slotEntries, ({ localDate }) => localDate)).reverse();
  const occurrences =
    maxBy(Object.values(groupBy(mealsNewestFirst, buildMealKey)), ({ length }) => length) ?? [];
  const [latestMeal] = occurrences;
  return latestMeal && occurrences.length >= MIN_USUAL_MEAL_DAY_COUNT ? latestMeal : null;
}
