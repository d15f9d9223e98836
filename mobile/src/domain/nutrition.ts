import { roundTo } from './rounding';

export const MACRONUTRIENTS = ['protein', 'fat', 'carb'] as const;
export type Macronutrient = (typeof MACRONUTRIENTS)[number];

export const NUTRIENTS = [...MACRONUTRIENTS, 'salt'] as const;
export type Nutrient = (typeof NUTRIENTS)[number];

/** Atwater general factors. */
export const KCAL_PER_GRAM: Record<Macronutrient, number> = { protein: 4, fat: 9, carb: 4 };

/** Null means unknown, which differs from 0 g. */
export interface Nutrition {
  kcal: number;
  proteinG: number | null;
  fatG: number | null;
  carbG: number | null;
  saltG: number | null;
}

/** Multiplies every known value by `factor`, to whole kcal and hundredths of a gram. */
export function scaleNutrition(nutrition: Nutrition, factor: number): Nutrition {
  const scaleGrams = (grams: number | null): number | null =>
    grams === null ? null : roundTo(grams * factor, 2);
  return {
    kcal: roundTo(nutrition.kcal * factor, 0),
    proteinG: scaleGrams(nutrition.proteinG),
    fatG: scaleGrams(nutrition.fatG),
    carbG: scaleGrams(nutrition.carbG),
    saltG: scaleGrams(nutrition.saltG),
  };
}
