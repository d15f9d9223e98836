import { MEAL_SLOTS } from '../meal-slots';
import type { ImportField } from './column-specs';
import type { ImportedExercise, ImportedMeal, ImportedWeight, RowOptions } from './imported-entries';
import type { Columns } from './match-columns';
import { isTotalRow, readCategory, readFlag, type Category } from './read-cells';
import { readExercise } from './read-exercise';
import { readMeal } from './read-meal';
import { getCellValue, hasText, type TableRow } from './read-table';
import { readWeight } from './read-weight';
import { buildSkippedRow, RowError, type SkippedRow } from './skipped-row';

/** A row of a diary spreadsheet can hold one entry of each kind. A skipped row holds none. */
interface RowResult {
  meal?: ImportedMeal | null;
  exercise?: ImportedExercise | null;
  weight?: ImportedWeight | null;
  skippedRow?: SkippedRow;
}

/** True for a file with a duration, one name, one energy column and no sign of meals. */
function isExerciseLog({ duration, name, exerciseName, exerciseKcal, category, protein }: Columns): boolean {
  return duration !== undefined && !(name && exerciseName) && !exerciseKcal && !category && !protein;
}

/** Returns the column with the energy of the row's exercise, or null if it describes none. */
function findExerciseKcalField(row: TableRow, category: Category | undefined): ImportField | null {
  const { columns } = row;
  const hasDuration = !['', '0'].includes(getCellValue(row, 'duration'));
  if (isExerciseLog(columns) && getCellValue(row, 'kcal') !== '') return 'kcal';
  if (category !== 'exercise' && !hasDuration && getCellValue(row, 'exerciseName') === '') return null;
  if (columns.exerciseKcal) return 'exerciseKcal';
  // A plain "Calories" column belongs to the food if the row also has a meal slot or a food name.
  const hasFood =
    MEAL_SLOTS.some((slot) => slot === category) ||
    (columns.exerciseName && getCellValue(row, 'name') !== '');
  return columns.kcal && !hasFood ? 'kcal' : null;
}

/** Returns the column with the energy of the row's meal, or null if it describes none. */
function findMealKcalField(row: TableRow, exerciseKcalField: ImportField | null): ImportField | null {
  const field = row.columns.intakeKcal ? 'intakeKcal' : 'kcal';
  if (!row.columns[field] || field === exerciseKcalField) return null;
  const hasFoodName = exerciseKcalField === null && getCellValue(row, 'name') !== '';
  return hasFoodName || getCellValue(row, field) !== '' ? field : null;
}

function readEntries(row: TableRow, columnCount: number, options: RowOptions): RowResult {
  // An unquoted separator inside a value shifts every later cell.
  if (hasText(row.cells.slice(columnCount))) throw new RowError('extraCells');
  if (isTotalRow(row)) throw new RowError('total');
  if (readFlag(row, 'isDeleted')) throw new RowError('deleted');

  const category = readCategory(row);
  const slot = MEAL_SLOTS.find((mealSlot) => mealSlot === category) ?? null;
  const exerciseKcalField = findExerciseKcalField(row, category);
  const mealKcalField = findMealKcalField(row, exerciseKcalField);
  const meal = mealKcalField && readMeal(row, mealKcalField, slot, options);
  const exercise = exerciseKcalField && readExercise(row, exerciseKcalField, options);
  const weight = readWeight(row, options);
  if (!meal && !exercise && !weight) throw new RowError('missingValue');
  return { meal, exercise, weight };
}

export function readRow(row: TableRow, columnCount: number, options: RowOptions): RowResult {
  try {
    return readEntries(row, columnCount, options);
  } catch (error) {
    if (error instanceof RowError) return { skippedRow: buildSkippedRow(row, error) };
    throw error;
  }
}
