import { sumBy } from 'es-toolkit/math';
import type { DailySummary } from './daily-summary';
import { calculateStatistics, listCountedDays, METRIC_SELECTORS } from './metrics';
import { KCAL_PER_GRAM, type Macronutrient, type Nutrient } from './nutrition';

export interface NutrientCoverage {
  coveredMealCount: number;
  mealCount: number;
  /** False if too few kcal state the nutrient for a verdict against a reference value. */
  isSufficient: boolean;
}

export const MIN_COVERAGE_PERCENT = 80;

/** Counts the meals of the days that count for intake, or today's if no other day states `nutrient`. */
export function calculateNutrientCoverage(
  summaries: readonly DailySummary[],
  nutrient: Nutrient,
): NutrientCoverage {
  const nutrientDays = listCountedDays(summaries, METRIC_SELECTORS[nutrient]);
  const days = nutrientDays[0]?.isToday ? nutrientDays : listCountedDays(summaries, METRIC_SELECTORS.intake);
  const coveredMealCount = sumBy(days, ({ meals }) => meals[nutrient].coveredMealCount);
  const coveredKcal = sumBy(days, ({ meals }) => meals[nutrient].coveredKcal);
  const totalKcal = sumBy(days, ({ meals }) => meals.kcal);
  return {
    coveredMealCount,
    mealCount: sumBy(days, ({ meals }) => meals.mealCount),
    isSufficient: coveredMealCount > 0 && 100 * coveredKcal >= MIN_COVERAGE_PERCENT * totalKcal,
  };
}

/** Dividing by the covered kcal keeps a nutrient that fewer meals state from appearing low. */
function calculateEnergyFraction(days: readonly DailySummary[], nutrient: Macronutrient): number | null {
  const grams = calculateStatistics(days, METRIC_SELECTORS[nutrient]);
  const coveredKcal = sumBy(days, ({ meals }) => meals[nutrient].coveredKcal);
  return grams && coveredKcal > 0 ? (grams.total * KCAL_PER_GRAM[nutrient]) / coveredKcal : null;
}

function selectAnyMacronutrient(day: DailySummary): number | null {
  return METRIC_SELECTORS.protein(day) ?? METRIC_SELECTORS.fat(day) ?? METRIC_SELECTORS.carb(day);
}

/** Returns shares of energy that add up to 100, or null unless all three nutrients are known. */
export function calculateEnergyPercents(
  summaries: readonly DailySummary[],
): Record<Macronutrient, number> | null {
  const days = listCountedDays(summaries, selectAnyMacronutrient);
  const protein = calculateEnergyFraction(days, 'protein');
  const fat = calculateEnergyFraction(days, 'fat');
  const carb = calculateEnergyFraction(days, 'carb');
  if (protein === null || fat === null || carb === null) return null;
  const total = protein + fat + carb;
  if (total === 0) return null;
  return { protein: (100 * protein) / total, fat: (100 * fat) / total, carb: (100 * carb) / total };
}
