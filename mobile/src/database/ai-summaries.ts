import type { RecordSummary, ReportSummary } from '@calorie-balance/contracts/summaries';
import { buildDayTotals, RECENT_DAY_COUNT } from '../domain/day-totals';
import { findGoalsForDate } from '../domain/goals';
import { LIMITS } from '../domain/limits';
import { getLocalDate, getTrailingRange, type DateRange } from '../domain/local-date';
import type { Period } from '../domain/period';
import { roundTo } from '../domain/rounding';
import { listDailySummaries } from './daily-summaries';
import type { Database } from './database';
import { listGoalHistory } from './goals';
import { getSettings } from './settings';

function getRecordSummary(database: Database, dateRange: DateRange, now: Date): RecordSummary {
  const settings = getSettings(database);
  const { intakeKcal, balanceKcal, targetWeightKg, saltG } = findGoalsForDate(
    listGoalHistory(database),
    dateRange.endDate,
  );
  return {
    weightUnit: settings.weightUnit,
    goals: {
      intakeKcal,
      balanceKcal,
      targetWeightKg: roundTo(targetWeightKg, LIMITS.weightKg.fractionDigits),
      saltG,
    },
    days: listDailySummaries(database, dateRange, now).flatMap((day) => buildDayTotals(day, settings) ?? []),
  };
}

/** Returns the totals that accompany every question in Ask. */
export function getRecentSummary(database: Database, now: Date): RecordSummary {
  return getRecordSummary(database, getTrailingRange(getLocalDate(now), RECENT_DAY_COUNT), now);
}

export function getReportSummary(
  database: Database,
  { size, startDate, endDate }: Period,
  now: Date,
): ReportSummary {
  if (size === 'quarter' || size === 'year')
    throw new RangeError(`size must be day, week or month, received ${size}`);
  return { periodSize: size, startDate, endDate, ...getRecordSummary(database, { startDate, endDate }, now) };
}
