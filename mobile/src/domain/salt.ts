import { roundTo } from './rounding';

/** The molar mass of sodium chloride divided by that of sodium, as on Japanese food labels. */
const SALT_PER_SODIUM = 2.54;

export function convertSodiumToSaltG(sodiumG: number): number {
  return roundTo(sodiumG * SALT_PER_SODIUM, 2);
}
