export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const HEIGHT_UNITS = ['cm', 'ftIn'] as const;
export type HeightUnit = (typeof HEIGHT_UNITS)[number];

export interface FeetAndInches {
  feet: number;
  inches: number;
}

/** The energy that corresponds to one kg of body weight. */
export const KCAL_PER_KG = 7700;

const KG_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };
const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

export function convertToKg(weight: number, unit: WeightUnit): number {
  return weight * KG_PER_UNIT[unit];
}

export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  return weightKg / KG_PER_UNIT[unit];
}

export function convertToCm({ feet, inches }: FeetAndInches): number {
  return (feet * INCHES_PER_FOOT + inches) * CM_PER_INCH;
}

/** Rounds to half an inch. */
export function convertFromCm(heightCm: number): FeetAndInches {
  const totalInches = Math.round((heightCm / CM_PER_INCH) * 2) / 2;
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}
