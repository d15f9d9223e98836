import Joi from 'joi';
import type { LocalDate } from './local-date';
import { parseDecimalInput } from './number-input';
import { roundTo } from './rounding';
import { convertFromKg, type WeightUnit } from './units';

/** The inclusive range of a typed number, and the precision at which it is stored. */
export interface NumberLimit {
  min: number;
  max: number;
  fractionDigits: number;
}

export const MAX_NAME_LENGTH = 60;

export const LIMITS = {
  mealKcal: { min: 0, max: 5000, fractionDigits: 0 },
  macronutrientG: { min: 0, max: 1250, fractionDigits: 2 },
  saltG: { min: 0, max: 100, fractionDigits: 2 },
  exerciseKcal: { min: 0, max: 3000, fractionDigits: 0 },
  durationMinutes: { min: 1, max: 600, fractionDigits: 0 },
  weightKg: { min: 20, max: 300, fractionDigits: 2 },
  bodyFatPercent: { min: 2, max: 70, fractionDigits: 1 },
  heightCm: { min: 90, max: 250, fractionDigits: 1 },
  heightFeet: { min: 3, max: 7, fractionDigits: 2 },
  heightInches: { min: 0, max: 11.9, fractionDigits: 1 },
  intakeGoalKcal: { min: 500, max: 10_000, fractionDigits: 0 },
  balanceGoalMagnitudeKcal: { min: 1, max: 10_000, fractionDigits: 0 },
  energyPercent: { min: 1, max: 98, fractionDigits: 0 },
  saltGoalG: { min: 1, max: 30, fractionDigits: 1 },
  stepGoal: { min: 100, max: 99_999, fractionDigits: 0 },
  sleepGoalHours: { min: 3, max: 14, fractionDigits: 2 },
  waterGoalMl: { min: 100, max: 10_000, fractionDigits: 0 },
} satisfies Record<string, NumberLimit>;

const MIN_AGE = 13;
const MAX_AGE = 120;

/** Returns the weight limit in `unit`, rounded inward to a tenth. */
export function getWeightLimit(unit: WeightUnit): NumberLimit {
  const { min, max, fractionDigits } = LIMITS.weightKg;
  return {
    min: Math.ceil(convertFromKg(min, unit) * 10) / 10,
    max: Math.floor(convertFromKg(max, unit) * 10) / 10,
    fractionDigits,
  };
}

export function getBirthYearLimit(today: LocalDate): NumberLimit {
  const year = Number(today.slice(0, 4));
  return { min: year - MAX_AGE, max: year - MIN_AGE, fractionDigits: 0 };
}

const limitedNumberSchema = Joi.number().min(Joi.ref('$min')).max(Joi.ref('$max')).required();

// The u flag makes the quantifier count code points; Joi's max() counts UTF-16 units.
const nameSchema = Joi.string()
  .trim()
  .pattern(new RegExp(`^.{1,${MAX_NAME_LENGTH}}$`, 'su'))
  .required();

/** Returns the typed number at the limit's precision, or null if it is not a number within `limit`. */
export function parseLimitedNumber(text: string, limit: NumberLimit): number | null {
  const result = limitedNumberSchema.validate(parseDecimalInput(text), { context: limit });
  return result.error ? null : roundTo(result.value, limit.fractionDigits);
}

/** Returns the trimmed name, or null if it is empty or longer than `MAX_NAME_LENGTH` code points. */
export function parseName(text: string): string | null {
  const result = nameSchema.validate(text);
  return result.error ? null : result.value;
}

/** Shortens a name that comes from outside a form to `MAX_NAME_LENGTH` code points. */
export function truncateName(name: string): string {
  return [...name.trim()].slice(0, MAX_NAME_LENGTH).join('').trimEnd();
}
