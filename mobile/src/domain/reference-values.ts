import type { Macronutrient } from './nutrition';
import type { Sex } from './profile';
import { roundTo } from './rounding';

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

export type ReferenceVerdict = 'below' | 'within' | 'above' | 'fast';

/** Each verdict judges the rounded value that the user sees beside it. */
export function judgeEnergyPercent(nutrient: Macronutrient, percent: number): ReferenceVerdict {
  const { min, max } = REFERENCE_VALUES.energyPercent[nutrient];
  if (roundTo(percent, 0) < min) return 'below';
  return roundTo(percent, 0) > max ? 'above' : 'within';
}

export function judgeSalt(saltG: number, sex: Sex): ReferenceVerdict {
  return roundTo(saltG, 1) < REFERENCE_VALUES.saltLimitG[sex] ? 'within' : 'above';
}

export function judgeWeightPace(percentPerWeek: number): ReferenceVerdict {
  return roundTo(Math.abs(percentPerWeek), 1) <= REFERENCE_VALUES.maxWeeklyWeightChangePercent
    ? 'within'
    : 'fast';
}
