import type { HealthDay } from '../domain/health-day';
import type { DateRange } from '../domain/local-date';
import { matchDateRange, type Database } from './database';
import { healthDays } from './schema';
import { getSettings } from './settings';

/** Steps, sleep and water that the user has switched off stay stored but are returned as null. */
export function listHealthDays(database: Database, dateRange: DateRange): HealthDay[] {
  const { isStepsEnabled, isSleepEnabled, isWaterEnabled } = getSettings(database);
  const rows = database
    .select()
    .from(healthDays)
    .where(matchDateRange(healthDays.localDate, dateRange))
    .orderBy(healthDays.localDate)
    .all();
  return rows.map((row) => ({
    ...row,
    stepCount: isStepsEnabled ? row.stepCount : null,
    sleepMinutes: isSleepEnabled ? row.sleepMinutes : null,
    waterMl: isWaterEnabled ? row.waterMl : null,
  }));
}
