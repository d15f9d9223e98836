import { LIMITS } from '../limits';
import { getDefaultMinuteOfDay } from '../meal-slots';
import { roundTo } from '../rounding';
import type { ImportField } from './column-specs';
import type { ImportedWeight, RowOptions } from './imported-entries';
import { checkLimit, readCategory, readNumber, readUnit } from './read-cells';
import { readRowTime } from './read-row-time';
import { getCellValue, type TableRow } from './read-table';

/** A file with one measurement a row has "Weight" as a category and the value as a quantity. */
function getWeightField(row: TableRow): ImportField {
  return !row.columns.weight && row.columns.quantity && readCategory(row) === 'weight'
    ? 'quantity'
    : 'weight';
}

/** Returns a weight from the file whose unit is stated nowhere, or null if there is none. */
export function findWeightWithoutUnit(rows: TableRow[]): string | null {
  for (const row of rows) {
    for (const field of [getWeightField(row), 'fatMass'] as const) {
      const text = getCellValue(row, field);
      if (text !== '' && readUnit(row, field) === '') return text;
    }
  }
  return null;
}

// A scale that could not measure body fat writes 0.
function readBodyFat(row: TableRow, weightKg: number, options: RowOptions): number | null {
  const bodyFatPercent = readNumber(row, 'bodyFat', options);
  if (bodyFatPercent) return checkLimit(bodyFatPercent, LIMITS.bodyFatPercent, 'bodyFat');
  const fatMassKg = readNumber(row, 'fatMass', options);
  return fatMassKg
    ? checkLimit(roundTo((100 * fatMassKg) / weightKg, 1), LIMITS.bodyFatPercent, 'fatMass')
    : null;
}

/** Returns null if the row has no weight. A spreadsheet formula writes 0 for a day without one. */
export function readWeight(row: TableRow, options: RowOptions): ImportedWeight | null {
  const field = getWeightField(row);
  const weightKg = readNumber(row, field, options, 'weight');
  if (weightKg === null || weightKg === 0) return null;
  return {
    ...readRowTime(row, getDefaultMinuteOfDay(options.mealTimes, null), options),
    weightKg: checkLimit(weightKg, LIMITS.weightKg, field),
    bodyFatPercent: readBodyFat(row, weightKg, options),
  };
}
