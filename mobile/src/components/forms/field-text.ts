import { getWeightLimit, parseLimitedNumber, type NumberLimit } from '../../domain/limits';
import { roundTo } from '../../domain/rounding';
import { convertFromKg, convertToKg, type WeightUnit } from '../../domain/units';

export function formatFieldNumber(value: number | null): string {
  return value === null ? '' : String(roundTo(value, 2));
}

export function formatFieldWeight(weightKg: number | null, unit: WeightUnit): string {
  return weightKg === null ? '' : roundTo(convertFromKg(weightKg, unit), 1).toFixed(1);
}

/** Reads a field that has passed validation. */
export function readNumber(text: string, limit: NumberLimit): number {
  const value = parseLimitedNumber(text, limit);
  if (value === null) throw new RangeError(`text must be a number in [${limit.min}, ${limit.max}]`);
  return value;
}

export function readOptionalNumber(text: string, limit: NumberLimit): number | null {
  return text.trim() === '' ? null : readNumber(text, limit);
}

/** Returns `storedKg` itself if `text` still shows it, so that saving a form never rounds a weight. */
export function readWeightKg(text: string, unit: WeightUnit, storedKg: number | null = null): number {
  if (storedKg !== null && text === formatFieldWeight(storedKg, unit)) return storedKg;
  return convertToKg(readNumber(text, getWeightLimit(unit)), unit);
}
