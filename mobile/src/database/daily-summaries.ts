import { summarizeDay, type DailySummary } from '../domain/daily-summary';
import type { EntryTime } from '../domain/entry-time';
import { findGoalsForDate } from '../domain/goals';
import {
  addDays,
  getLocalDate,
  getMinuteOfDay,
  listDates,
  type DateRange,
  type LocalDate,
} from '../domain/local-date';
import type { Database } from './database';
import { listExcludedDates } from './excluded-days';
import { sumExerciseByDate } from './exercise-entries';
import { listGoalHistory } from './goals';
import { listHealthDays } from './health-days';
import { sumMealsByDate } from './meal-totals';
import { getProfile } from './profile';
import { findNearestWeight, listBodyFatSamples, listStoredWeights } from './weight-entries';

/** Keeps the last row of each date. */
function indexByDate<Row extends { localDate: LocalDate }>(rows: readonly Row[]): Map<LocalDate, Row> {
  return new Map(rows.map((row) => [row.localDate, row]));
}

function indexEarliestByDate<Row extends EntryTime>(rows: readonly Row[]): Map<LocalDate, Row> {
  const earliestRows = new Map<LocalDate, Row>();
  for (const row of rows) {
    const earliestRow = earliestRows.get(row.localDate);
    if (!earliestRow || row.occurredAt < earliestRow.occurredAt) earliestRows.set(row.localDate, row);
  }
  return earliestRows;
}

/**
 * Returns one summary for each day of `requestedRange` up to today, in date order.
 * Every screen, the widget and the notifications take their numbers from this function.
 */
export function listDailySummaries(database: Database, requestedRange: DateRange, now: Date): DailySummary[] {
  const today = getLocalDate(now);
  const { startDate } = requestedRange;
  const endDate = requestedRange.endDate < today ? requestedRange.endDate : today;
  const dateRange = { startDate, endDate };
  const precedingDate = addDays(startDate, -1);

  const profile = getProfile(database);
  const goalHistory = listGoalHistory(database);
  const meals = indexByDate(sumMealsByDate(database, dateRange));
  const exercise = indexByDate(sumExerciseByDate(database, dateRange));
  const health = indexByDate(listHealthDays(database, { startDate: precedingDate, endDate }));
  const excludedDates = new Set(listExcludedDates(database, dateRange));
  const weights = listStoredWeights(database, dateRange);
  const firstWeights = indexEarliestByDate(weights);
  const lastWeights = indexByDate(weights);
  const firstBodyFatReadings = indexEarliestByDate([
    ...weights.filter(({ bodyFatPercent }) => bodyFatPercent !== null),
    ...listBodyFatSamples(database, dateRange),
  ]);

  let nearestWeight = findNearestWeight(database, startDate);
  return listDates(dateRange).map((localDate, dayIndex, dates) => {
    nearestWeight = lastWeights.get(localDate) ?? nearestWeight;
    return summarizeDay({
      localDate,
      currentMinuteOfDay: localDate === today ? getMinuteOfDay(now) : null,
      profile,
      goals: findGoalsForDate(goalHistory, localDate),
      meals: meals.get(localDate),
      exercise: exercise.get(localDate),
      health: health.get(localDate),
      previousDayHealth: health.get(dates[dayIndex - 1] ?? precedingDate),
      isExcluded: excludedDates.has(localDate),
      weightKg: firstWeights.get(localDate)?.weightKg ?? null,
      bodyFatPercent: firstBodyFatReadings.get(localDate)?.bodyFatPercent ?? null,
      nearestWeightKg: nearestWeight?.weightKg ?? null,
    });
  });
}

export function getDailySummary(database: Database, localDate: LocalDate, now: Date): DailySummary {
  const [summary] = listDailySummaries(database, { startDate: localDate, endDate: localDate }, now);
  if (!summary) throw new RangeError(`localDate must be <= ${getLocalDate(now)}, received ${localDate}`);
  return summary;
}
