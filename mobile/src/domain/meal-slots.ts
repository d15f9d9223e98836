export const MAIN_MEAL_SLOTS = ['breakfast', 'lunch', 'dinner'] as const;
export type MainMealSlot = (typeof MAIN_MEAL_SLOTS)[number];

export const MEAL_SLOTS = [...MAIN_MEAL_SLOTS, 'snack'] as const;
export type MealSlot = (typeof MEAL_SLOTS)[number];

/** Minutes after midnight. */
export type MealTimes = Record<MainMealSlot, number>;

const MAX_MINUTES_FROM_MEAL_TIME = 150;
const NOON_MINUTE = 720;

/** Returns the slot with the nearest meal time, or `snack` if none is near. */
export function suggestMealSlot(mealTimes: MealTimes, minuteOfDay: number): MealSlot {
  const getDistance = (slot: MainMealSlot): number => Math.abs(mealTimes[slot] - minuteOfDay);
  const nearestSlot = MAIN_MEAL_SLOTS.reduce((nearest, slot) =>
    getDistance(slot) <= getDistance(nearest) ? slot : nearest,
  );
  return getDistance(nearestSlot) <= MAX_MINUTES_FROM_MEAL_TIME ? nearestSlot : 'snack';
}

/** Returns the clock time for an entry whose time is unknown: its slot's meal time, or noon. */
export function getDefaultMinuteOfDay(mealTimes: MealTimes, slot: MealSlot | null): number {
  return slot === null || slot === 'snack' ? NOON_MINUTE : mealTimes[slot];
}

/**
 * Lists the slots that are still to be eaten, in time order. A slot closes when it or a later slot
 * has a meal, or halfway to the next meal time. The day's last slot stays open until midnight.
 */
export function listOpenSlots(
  mealTimes: MealTimes,
  loggedSlots: readonly MealSlot[],
  minuteOfDay: number,
): MainMealSlot[] {
  const orderedSlots = [...MAIN_MEAL_SLOTS].sort((first, second) => mealTimes[first] - mealTimes[second]);
  return orderedSlots.filter((slot, index) => {
    const nextSlot = orderedSlots[index + 1];
    const hasExpired = nextSlot !== undefined && minuteOfDay >= (mealTimes[slot] + mealTimes[nextSlot]) / 2;
    const isLogged = orderedSlots.slice(index).some((laterSlot) => loggedSlots.includes(laterSlot));
    return !hasExpired && !isLogged;
  });
}
