import { getEntryMinuteOfDay } from '../entry-time';
import { LIMITS } from '../limits';
import { getDefaultMinuteOfDay, suggestMealSlot, type MealSlot } from '../meal-slots';
import type { Macronutrient } from '../nutrition';
import { roundTo } from '../rounding';
import { convertSodiumToSaltG } from '../salt';
import { COLUMN_SPECS, type ImportField } from './column-specs';
import type { ImportedMeal, RowOptions } from './imported-entries';
import { checkLimit, readNumber, readText, readUnit } from './read-cells';
import { readName } from './read-name';
import { readRowTime } from './read-row-time';
import { getCellText, type TableRow } from './read-table';
import { RowError } from './skipped-row';

function readMacronutrient(row: TableRow, field: Macronutrient, options: RowOptions): number | null {
  const grams = readNumber(row, field, options);
  return grams === null ? null : checkLimit(grams, LIMITS.macronutrientG, field);
}

function readSalt(row: TableRow, options: RowOptions): number | null {
  const saltG = readNumber(row, 'salt', options);
  if (saltG !== null) return checkLimit(saltG, LIMITS.saltG, 'salt');
  const sodiumMg = readNumber(row, 'sodium', options);
  return sodiumMg === null ? null : checkLimit(convertSodiumToSaltG(sodiumMg / 1000), LIMITS.saltG, 'sodium');
}

/** A quantity such as "4 slices" has no mass. */
function readAmount(row: TableRow, options: RowOptions): number | null {
  if (!COLUMN_SPECS.quantity.units?.has(readUnit(row, 'quantity'))) return null;
  const amountG = readNumber(row, 'quantity', options);
  return amountG !== null && amountG > 0 ? amountG : null;
}

export function readMeal(
  row: TableRow,
  kcalField: ImportField,
  slot: MealSlot | null,
  options: RowOptions,
): ImportedMeal {
  const time = readRowTime(row, getDefaultMinuteOfDay(options.mealTimes, slot), options);
  const kcal = readNumber(row, kcalField, options);
  if (kcal === null) throw new RowError('missingKcal');
  const isSlotFromTime = time.hasClockTime && getCellText(row, 'category') === '';
  return {
    ...time,
    slot: slot ?? (isSlotFromTime ? suggestMealSlot(options.mealTimes, getEntryMinuteOfDay(time)) : 'snack'),
    name: readName(row, ['name', 'category'], kcalField),
    amountG: readAmount(row, options),
    kcal: checkLimit(roundTo(kcal, 0), LIMITS.mealKcal, kcalField),
    proteinG: readMacronutrient(row, 'protein', options),
    fatG: readMacronutrient(row, 'fat', options),
    carbG: readMacronutrient(row, 'carb', options),
    saltG: readSalt(row, options),
    aiComment: readText(row, 'aiComment') || null,
  };
}
