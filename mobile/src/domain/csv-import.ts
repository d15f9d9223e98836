import { completeTask, mapInBatches, type BatchedTask } from './batched-task';
import { detectDateOrder, type DateOrderQuestion } from './csv/date-order';
import type { DateOrder } from './csv/date-text';
import type { ImportedEntries } from './csv/imported-entries';
import { detectDecimalMark } from './csv/number-text';
import { readRow } from './csv/read-row';
import { readTable, type TableFailure } from './csv/read-table';
import { findWeightWithoutUnit } from './csv/read-weight';
import type { SkippedRow } from './csv/skipped-row';
import type { MealTimes } from './meal-slots';
import { DEFAULT_SETTINGS } from './settings';
import type { WeightUnit } from './units';

export const MAX_IMPORT_FILE_MB = 50;

/** What the user answered to earlier results for the same file. */
export interface ImportAnswers {
  weightUnit?: WeightUnit;
  dateOrder?: DateOrder;
}

interface ImportOptions extends ImportAnswers {
  now: Date;
  mealTimes?: MealTimes;
}

export type ImportQuestion = DateOrderQuestion | { status: 'needsWeightUnit'; sampleText: string };

interface ImportRows extends ImportedEntries {
  skippedRows: SkippedRow[];
}

/** The lists are empty unless `status` is `parsed`. */
type ImportResult = ImportRows & ({ status: 'parsed' } | ImportQuestion | TableFailure);

export function* parseImportFileInBatches(text: string, options: ImportOptions): BatchedTask<ImportResult> {
  const noRows: ImportRows = { meals: [], exercises: [], weights: [], skippedRows: [] };
  yield 0;
  const table = readTable(text);
  if (table.status === 'failed') return { ...noRows, ...table };
  yield 0;

  const dateOrder = options.dateOrder ?? detectDateOrder(table);
  if (typeof dateOrder !== 'string') return { ...noRows, ...dateOrder };
  const sampleText = options.weightUnit ? null : findWeightWithoutUnit(table.rows);
  if (sampleText !== null) return { ...noRows, status: 'needsWeightUnit', sampleText };

  const rowOptions = {
    dateOrder,
    decimalMark: detectDecimalMark(table),
    weightUnit: options.weightUnit ?? 'kg',
    mealTimes: options.mealTimes ?? DEFAULT_SETTINGS.mealTimes,
    now: options.now,
  };
  const results = yield* mapInBatches(table.rows, (row) => readRow(row, table.columnCount, rowOptions));
  return {
    status: 'parsed',
    meals: results.flatMap(({ meal }) => meal ?? []),
    exercises: results.flatMap(({ exercise }) => exercise ?? []),
    weights: results.flatMap(({ weight }) => weight ?? []),
    skippedRows: results.flatMap(({ skippedRow }) => skippedRow ?? []),
  };
}

/** Reads meals, exercise and weights from CSV text. Where the file is ambiguous, it returns a question. */
export function parseImportFile(text: string, options: ImportOptions): ImportResult {
  return completeTask(parseImportFileInBatches(text, options));
}
