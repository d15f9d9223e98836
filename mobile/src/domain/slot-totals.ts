import { sum, sumBy } from 'es-toolkit/math';
import { calculateMealBudgets } from './daily-guide';
import type { MealEntry } from './entries';
import { MAIN_MEAL_SLOTS, MEAL_SLOTS, type MealSlot } from './meal-slots';
import { KCAL_PER_GRAM, MACRONUTRIENTS, type Macronutrient, type Nutrient } from './nutrition';

/** `intake` is in kcal and the nutrients in grams. A value is null if no meal of the slot states it. */
export interface SlotTotals extends Record<'intake' | Nutrient, number | null> {
  slot: MealSlot;
  /** The slot's share of a daily goal, in percent. Snacks have none. */
  goalPercent: number | null;
  /** The shares of energy in the meals that state all three macronutrients. */
  energyPercents: Record<Macronutrient, number> | null;
}

function sumGrams(meals: readonly MealEntry[], nutrient: Nutrient): number | null {
  const knownGrams = meals.map((meal) => meal[`${nutrient}G`]).filter((grams) => grams !== null);
  return knownGrams.length === 0 ? null : sum(knownGrams);
}

function calculateMealEnergyPercents(meals: readonly MealEntry[]): SlotTotals['energyPercents'] {
  const completeMeals = meals.filter((meal) =>
    MACRONUTRIENTS.every((nutrient) => meal[`${nutrient}G`] !== null),
  );
  const sumKcal = (nutrient: Macronutrient): number =>
    (sumGrams(completeMeals, nutrient) ?? 0) * KCAL_PER_GRAM[nutrient];
  const totalKcal = sumBy(MACRONUTRIENTS, sumKcal);
  if (totalKcal === 0) return null;
  const getPercent = (nutrient: Macronutrient): number => (100 * sumKcal(nutrient)) / totalKcal;
  return { protein: getPercent('protein'), fat: getPercent('fat'), carb: getPercent('carb') };
}

/** Returns the totals of every slot, in the order of `MEAL_SLOTS`. */
export function sumMealsBySlot(meals: readonly MealEntry[]): SlotTotals[] {
  const budgetsPer100Kcal = calculateMealBudgets(100, MAIN_MEAL_SLOTS);
  return MEAL_SLOTS.map((slot) => {
    const slotMeals = meals.filter((meal) => meal.slot === slot);
    return {
      slot,
      goalPercent: budgetsPer100Kcal.find((budget) => budget.slot === slot)?.kcal ?? null,
      intake: slotMeals.length === 0 ? null : sumBy(slotMeals, (meal) => meal.kcal),
      protein: sumGrams(slotMeals, 'protein'),
      fat: sumGrams(slotMeals, 'fat'),
      carb: sumGrams(slotMeals, 'carb'),
      salt: sumGrams(slotMeals, 'salt'),
      energyPercents: calculateMealEnergyPercents(slotMeals),
    };
  });
}
