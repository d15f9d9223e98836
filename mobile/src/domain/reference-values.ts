import type { Macronutrient } from './nutrition';
import type { Sex } from './profile';

interface ReferenceValues {
  maxWeeklyWeightChangePercent: number;
  energyPercent: Record<Macronutrient, { min: number; max: number }>;
  saltLimitG: Record<Sex, number>;
}

/**
 * `energyPercent` and `saltLimitG` are adult targets from the Dietary Reference Intakes for Japanese
 * (Ministry of Health, Labour and Welfare). The weight pace is a common guideline, not part of them.
 */
export const REFERENCE_VALUES: ReferenceValues = {
  maxWeeklyWeightChangePercent: 1,
  energyPercent: { protein: { min: 13, max: 20 }, fat: { min: 20, max: 30 }, carb: { min: 50, max: 65 } },
  saltLimitG: { male: 7.5, female: 6.5 },
};
