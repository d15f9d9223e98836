import { pickFood, type Food, type MealEntry } from './entries';
import type { Portion } from './food-catalog-format';
import type { FoodDataSource } from './food-data-sources';
import { LIMITS, MAX_NAME_LENGTH, type NumberLimit } from './limits';
import { MACRONUTRIENTS, scaleNutrition, type Nutrition } from './nutrition';
import { roundTo } from './rounding';

/** Food composition tables and most labels give their values for this mass. */
export const REFERENCE_AMOUNT_G = 100;

export const AMOUNT_LIMITS = {
  grams: { min: 0.1, max: 5000, fractionDigits: 1 },
  servings: { min: 0.1, max: 20, fractionDigits: 2 },
} satisfies Record<string, NumberLimit>;

export const PORTION_MULTIPLIERS = [0.5, 1, 1.5, 2];

const MULTIPLIER_SUFFIX_PATTERN = / ×(\d+(?:\.\d+)?)$/;

export type AmountUnit = keyof typeof AMOUNT_LIMITS;

/** A food with the source that its entry gets. */
export type SourcedFood = Food & Pick<MealEntry, 'source'>;

/** A food whose amount is still to be chosen. */
export interface PortionedFood {
  /** The nutrition of `food.amountG` grams, or of one serving if that is null. */
  food: SourcedFood;
  /** In the unit that `getAmountUnit` returns. */
  defaultAmount: number;
  portions: Portion[];
  /** Null for the user's own food. */
  dataSource: FoodDataSource | null;
  /** The code of a looked-up product, which a favorite made from it keeps. */
  barcode: string | null;
}

export function pickSourcedFood(food: SourcedFood): SourcedFood {
  return { ...pickFood(food), source: food.source };
}

export function getAmountUnit({ amountG }: Food): AmountUnit {
  return amountG ? 'grams' : 'servings';
}

/** Describes a saved item or an earlier entry. */
export function buildOwnPortionedFood(food: SourcedFood): PortionedFood {
  return {
    food: pickSourcedFood(food),
    defaultAmount: food.amountG || 1,
    portions: [],
    dataSource: null,
    barcode: null,
  };
}

/** Omits the middle of a long name, because a USDA description ends with how the food is prepared. */
function shortenName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_NAME_LENGTH) return name;
  const halfLength = MAX_NAME_LENGTH / 2;
  const leadingWords = characters
    .slice(0, halfLength)
    .join('')
    .replace(/,? \S*$/, '');
  const trailingWords = characters
    .slice(1 - halfLength)
    .join('')
    .replace(/^\S* /, ' ');
  return `${leadingWords}…${trailingWords}`;
}

/** Combines `servingCount` with a multiplier that `name` already has: 2 of "Soup ×1.5" is "Soup ×3". */
function appendMultiplier(name: string, servingCount: number): string {
  const [baseName = name, previousMultiplier = 1] = name.split(MULTIPLIER_SUFFIX_PATTERN);
  const multiplier = roundTo(
    servingCount * Number(previousMultiplier),
    AMOUNT_LIMITS.servings.fractionDigits,
  );
  const suffix = multiplier === 1 ? '' : ` ×${multiplier}`;
  return [...baseName].slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix;
}

/** Scales `food` to `amount` grams or servings. Without a mass, only the name can record the amount. */
export function scaleFood(food: SourcedFood, amount: number): SourcedFood {
  return food.amountG
    ? {
        ...food,
        ...scaleNutrition(food, amount / food.amountG),
        name: shortenName(food.name),
        amountG: amount,
      }
    : { ...food, ...scaleNutrition(food, amount), name: appendMultiplier(food.name, amount) };
}

export function multiplyFood(food: SourcedFood, multiplier: number): SourcedFood {
  const { fractionDigits } = AMOUNT_LIMITS[getAmountUnit(food)];
  return scaleFood(food, roundTo((food.amountG || 1) * multiplier, fractionDigits));
}

/** Returns true if the meal form would accept these values. */
export function isWithinMealLimits(nutrition: Nutrition): boolean {
  return (
    nutrition.kcal <= LIMITS.mealKcal.max &&
    (nutrition.saltG ?? 0) <= LIMITS.saltG.max &&
    MACRONUTRIENTS.every((nutrient) => (nutrition[`${nutrient}G`] ?? 0) <= LIMITS.macronutrientG.max)
  );
}
