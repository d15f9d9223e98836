import { listDailySummaries } from '../database/daily-summaries';
import type { Database } from '../database/database';
import { listExerciseEntries } from '../database/exercise-entries';
import { findFirstRecordDate } from '../database/first-record-date';
import { listMealEntries } from '../database/meal-entries';
import { listWeightEntries } from '../database/weight-entries';
import {
  DAILY_TOTAL_COLUMNS,
  EXERCISE_COLUMNS,
  formatCsv,
  MEAL_COLUMNS,
  WEIGHT_COLUMNS,
} from '../domain/csv-export';
import { getLocalDate } from '../domain/local-date';
import type { Language } from '../domain/settings';

export type ExportKind = 'meals' | 'exercises' | 'weights' | 'dailyTotals';

const ALL_DATES = { startDate: '0000-01-01', endDate: '9999-12-31' };

/** Returns the text of a CSV file with all records of `kind`, with headings in `language`. */
export function exportCsv(database: Database, kind: ExportKind, language: Language, now: Date): string {
  switch (kind) {
    case 'meals':
      return formatCsv(listMealEntries(database, ALL_DATES), MEAL_COLUMNS, language);
    case 'exercises':
      return formatCsv(listExerciseEntries(database, ALL_DATES), EXERCISE_COLUMNS, language);
    case 'weights':
      return formatCsv(listWeightEntries(database, ALL_DATES), WEIGHT_COLUMNS, language);
    case 'dailyTotals': {
      const endDate = getLocalDate(now);
      const startDate = findFirstRecordDate(database) ?? endDate;
      return formatCsv(
        listDailySummaries(database, { startDate, endDate }, now),
        DAILY_TOTAL_COLUMNS,
        language,
      );
    }
  }
}
