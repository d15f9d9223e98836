import type { NumberLimit } from '../limits';
import type { MealSlot } from '../meal-slots';
import { convertToKg, type WeightUnit } from '../units';
import { COLUMN_SPECS, type ImportField } from './column-specs';
import { unescapeFormula } from './formula-escape';
import { normalizeLabel } from './match-columns';
import { parseNumberText, splitQuantity, type DecimalMark } from './number-text';
import { getCellText, getCellValue, type TableRow } from './read-table';
import { RowError } from './skipped-row';

export interface NumberFormat {
  decimalMark: DecimalMark;
  /** The unit of weights that state none. */
  weightUnit: WeightUnit;
}

export type Category = MealSlot | 'exercise' | 'weight';

const CATEGORY_LABELS: [Category, string[]][] = [
  ['breakfast', ['breakfast', '朝食', '朝', '朝ごはん', '朝ご飯']],
  ['lunch', ['lunch', '昼食', '昼', '昼ごはん', '昼ご飯', 'ランチ']],
  ['dinner', ['dinner', 'supper', '夕食', '夕', '夜', '夕ごはん', '夕飯', '晩ごはん', '晩ご飯', '夜ごはん']],
  ['snack', ['snack', 'snacks', '間食', 'おやつ', '夜食']],
  ['exercise', ['exercise', '運動']],
  ['weight', ['weight', '体重']],
];
const CATEGORIES_BY_LABEL = new Map(
  CATEGORY_LABELS.flatMap(([category, labels]) => labels.map((label) => [label, category] as const)),
);

const FIELDS_OVER_THOUSAND: ImportField[] = ['kcal', 'intakeKcal', 'exerciseKcal', 'sodium', 'quantity'];
const TRUE_PATTERN = /^(1([.,]0+)?|true|yes|y|はい)$/i;
const TOTAL_PATTERN = /^((sub|daily |grand )?totals?|合計|小計):?$/i;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** Ignores a suffix in parentheses, as in "Weight (Apple Health)". */
export function readCategory(row: TableRow): Category | undefined {
  return CATEGORIES_BY_LABEL.get(normalizeLabel(getCellValue(row, 'category').replace(/\(.*/, '')));
}

export function isTotalRow(row: TableRow): boolean {
  // Beside a meal slot, "Total" is the name of a food.
  const label = getCellText(row, 'category') || getCellText(row, 'name');
  return TOTAL_PATTERN.test(label) || TOTAL_PATTERN.test(getCellText(row, 'date'));
}

export function readFlag(row: TableRow, field: ImportField): boolean {
  return TRUE_PATTERN.test(getCellValue(row, field));
}

export function readText(row: TableRow, field: ImportField): string {
  const text = getCellText(row, field);
  if (text.includes(REPLACEMENT_CHARACTER)) throw new RowError('invalidEncoding', field);
  return unescapeFormula(text);
}

/** Returns the unit in the cell, else in the unit column or the heading, else an empty string. */
export function readUnit(row: TableRow, field: ImportField): string {
  const usesUnitColumn = field === 'quantity' || (field === 'weight' && !row.columns.quantity);
  return (
    splitQuantity(getCellValue(row, field)).unit ||
    (row.columns[field]?.unit ?? '') ||
    (usesUnitColumn ? getCellValue(row, 'quantityUnit').toLowerCase() : '')
  );
}

/** Returns the number in the stored unit of `targetField`, or null for an empty cell. */
export function readNumber(
  row: TableRow,
  field: ImportField,
  { decimalMark, weightUnit }: NumberFormat,
  targetField = field,
): number | null {
  const text = getCellValue(row, field);
  if (text === '') return null;
  const { numberText } = splitQuantity(text);
  const value = parseNumberText(numberText, decimalMark, FIELDS_OVER_THOUSAND.includes(targetField));
  const unit = readUnit(row, field);
  const defaultFactor =
    targetField === 'weight' || targetField === 'fatMass' ? convertToKg(1, weightUnit) : 1;
  const factor = unit === '' ? defaultFactor : COLUMN_SPECS[targetField].units?.get(unit);
  if (value === null || factor === undefined) throw new RowError('invalidNumber', field);
  return value * factor;
}

export function checkLimit(value: number, { min, max }: NumberLimit, field: ImportField): number {
  if (value >= min && value <= max) return value;
  throw new RowError('outOfRange', field);
}
