import { LIMITS } from '../limits';
import { getDefaultMinuteOfDay } from '../meal-slots';
import { roundTo } from '../rounding';
import type { ImportField } from './column-specs';
import { parseClockTime } from './date-text';
import type { ImportedExercise, RowOptions } from './imported-entries';
import { checkLimit, readFlag, readNumber } from './read-cells';
import { readName } from './read-name';
import { readRowTime } from './read-row-time';
import { getCellValue, type TableRow } from './read-table';
import { RowError } from './skipped-row';

/** Reads a number of minutes, or H:mm or H:mm:ss. */
function readDuration(row: TableRow, options: RowOptions): number {
  const field = row.columns.duration ? 'duration' : 'quantity';
  const clockTime = parseClockTime(getCellValue(row, field));
  const minutes = clockTime ? clockTime.secondOfDay / 60 : readNumber(row, field, options, 'duration');
  if (minutes === null) throw new RowError('missingDuration');
  return checkLimit(roundTo(minutes, 0), LIMITS.durationMinutes, field);
}

export function readExercise(row: TableRow, kcalField: ImportField, options: RowOptions): ImportedExercise {
  const time = readRowTime(row, getDefaultMinuteOfDay(options.mealTimes, null), options);
  const kcal = readNumber(row, kcalField, options);
  if (kcal === null) throw new RowError('missingKcal');
  return {
    ...time,
    name: readName(row, ['exerciseName', 'name', 'category'], kcalField),
    durationMinutes: readDuration(row, options),
    // Some apps write the energy of exercise as a negative number.
    kcal: checkLimit(roundTo(Math.abs(kcal), 0), LIMITS.exerciseKcal, kcalField),
    isUntracked: readFlag(row, 'isUntracked'),
  };
}
