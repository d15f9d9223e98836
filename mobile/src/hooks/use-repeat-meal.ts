import { buildEntryTime } from '../domain/entry-time';
import { buildMealEntries } from '../domain/meal-repeats';
import type { MealSlot } from '../domain/meal-slots';
import type { SourcedFood } from '../domain/portions';
import { useEntryWrites } from './use-entry-writes';
import { useServices } from './use-services';

/** Returns a function that logs `foods` in `slot` at the current time. */
export function useRepeatMeal(): (foods: readonly SourcedFood[], slot: MealSlot) => Promise<boolean> {
  const { clock, device } = useServices();
  const { addEntries } = useEntryWrites();
  return (foods, slot) =>
    addEntries(buildMealEntries(foods, { time: buildEntryTime(clock.getNow()), slot }, device.generateId));
}
