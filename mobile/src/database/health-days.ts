import { getTableColumns, sql } from 'drizzle-orm';
import type { HealthDay } from '../domain/health-day';
import { HEALTH_DAY_FIELDS, type DailyMetric } from '../domain/health-metrics';
import type { DateRange, LocalDate } from '../domain/local-date';
import type { Database } from './database';
import { defineRangeQuery, matchRequestedRange } from './range-query';
import { healthDays } from './schema';
import { getSettings } from './settings';

const listStoredHealthDays = defineRangeQuery(getTableColumns(healthDays), (select) =>
  select.from(healthDays).where(matchRequestedRange(healthDays.localDate)).orderBy(healthDays.localDate),
);

/** Steps, sleep and water that the user has switched off stay stored but are returned as null. */
export function listHealthDays(database: Database, dateRange: DateRange): HealthDay[] {
  const { isStepsEnabled, isSleepEnabled, isWaterEnabled } = getSettings(database);
  return listStoredHealthDays(database, dateRange).map((row) => ({
    ...row,
    stepCount: isStepsEnabled ? row.stepCount : null,
    sleepMinutes: isSleepEnabled ? row.sleepMinutes : null,
    waterMl: isWaterEnabled ? row.waterMl : null,
  }));
}

/** Sets one metric on each date of `totals`, and leaves the other metrics alone. Call it in a transaction. */
export function saveDailyTotals(
  database: Database,
  metric: DailyMetric,
  totals: readonly { localDate: LocalDate; value: number | null }[],
  syncedAt: number,
): void {
  const total = { [HEALTH_DAY_FIELDS[metric]]: sql`${sql.placeholder('value')}` };
  const timedTotal = { ...total, syncedAt: sql`${sql.placeholder('syncedAt')}` };
  const statement = database
    .insert(healthDays)
    .values({ localDate: sql.placeholder('localDate'), ...timedTotal })
    .onConflictDoUpdate({
      target: healthDays.localDate,
      set: metric === 'restingEnergy' ? timedTotal : total,
    })
    .prepare();
  for (const { localDate, value } of totals) statement.run({ localDate, value, syncedAt });
}
