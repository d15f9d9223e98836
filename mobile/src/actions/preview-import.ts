import { listExerciseEntries } from '../database/exercise-entries';
import { listMealEntries } from '../database/meal-entries';
import { getSettings } from '../database/settings';
import { listStoredWeights } from '../database/weight-entries';
import { parseImportFileInBatches, type ImportAnswers, type ImportQuestion } from '../domain/csv-import';
import { countEntries, findDateRange, type ImportedEntries } from '../domain/csv/imported-entries';
import type { TableFailure } from '../domain/csv/read-table';
import { removeDuplicates } from '../domain/csv/remove-duplicates';
import type { SkippedRow } from '../domain/csv/skipped-row';
import { addDays } from '../domain/local-date';
import type { AppDependencies } from '../services/services';
import { runBatchedTask, type ProgressListener } from './run-batched-task';

export interface ImportPreview {
  status: 'ready';
  /** The file's entries that are not stored yet. */
  newEntries: ImportedEntries;
  duplicateCount: number;
  skippedRows: SkippedRow[];
}

/** Works out what importing `text` would add. It changes nothing. */
export async function previewImport(
  { database, clock }: Pick<AppDependencies, 'database' | 'clock'>,
  text: string,
  answers: ImportAnswers,
  onProgress?: ProgressListener,
): Promise<ImportPreview | ImportQuestion | TableFailure> {
  const options = { ...answers, now: clock.getNow(), mealTimes: getSettings(database).mealTimes };
  const result = await runBatchedTask(parseImportFileInBatches(text, options), onProgress);
  if (result.status !== 'parsed') return result;

  const fileRange = findDateRange(result);
  // An entry that was stored in another time zone can carry the adjacent date.
  const dateRange = fileRange && {
    startDate: addDays(fileRange.startDate, -1),
    endDate: addDays(fileRange.endDate, 1),
  };
  const newEntries = removeDuplicates(result, {
    meals: dateRange ? listMealEntries(database, dateRange) : [],
    exercises: dateRange ? listExerciseEntries(database, dateRange) : [],
    weights: dateRange ? listStoredWeights(database, dateRange) : [],
  });
  return {
    status: 'ready',
    newEntries,
    duplicateCount: countEntries(result) - countEntries(newEntries),
    skippedRows: result.skippedRows,
  };
}
