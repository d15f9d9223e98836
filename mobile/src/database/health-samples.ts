import { eq, sql } from 'drizzle-orm';
import { buildEntryTime, pickEntryTime, type EntryTime } from '../domain/entry-time';
import type { SampleMetric } from '../domain/health-metrics';
import type { HealthSample } from '../domain/health-records';
import { addDays, type DateRange } from '../domain/local-date';
import { planSampleChanges, type SampleRead, type StoredReading } from '../domain/sample-changes';
import { matchDateRange, type Database } from './database';
import { insertRows } from './insert-rows';
import { bodyFatSamples, detachedHealthSamples, weightEntries } from './schema';

const SAMPLE_TABLES = { weight: weightEntries, bodyFat: bodyFatSamples };
const VALUE_COLUMNS = { weight: weightEntries.weightKg, bodyFat: bodyFatSamples.bodyFatPercent };

function listStoredReadings(
  database: Database,
  metric: SampleMetric,
  { startDate, endDate }: DateRange,
): (StoredReading & EntryTime)[] {
  const table = SAMPLE_TABLES[metric];
  const { healthSampleId, occurredAt, utcOffsetMinutes, localDate } = table;
  // A reading that was stored in another time zone can carry the adjacent date.
  const paddedRange = { startDate: addDays(startDate, -1), endDate: addDays(endDate, 1) };
  return database
    .select({ id: healthSampleId, value: VALUE_COLUMNS[metric], occurredAt, utcOffsetMinutes, localDate })
    .from(table)
    .where(matchDateRange(localDate, paddedRange))
    .all();
}

function deleteSamples(database: Database, metric: SampleMetric, sampleIds: readonly string[]): void {
  const table = SAMPLE_TABLES[metric];
  const statement = database
    .delete(table)
    .where(eq(table.healthSampleId, sql.placeholder('id')))
    .prepare();
  for (const id of sampleIds) statement.run({ id });
}

function insertSamples(
  database: Database,
  metric: SampleMetric,
  samples: (HealthSample & EntryTime)[],
): void {
  if (metric === 'weight') {
    const rows = samples.map(({ id, value, ...time }) => ({
      id,
      ...time,
      weightKg: value,
      bodyFatPercent: null,
      source: 'health' as const,
      healthSampleId: id,
    }));
    insertRows(database, weightEntries, rows);
  } else {
    const rows = samples.map(({ id, value, ...time }) => ({
      healthSampleId: id,
      ...time,
      bodyFatPercent: value,
    }));
    insertRows(database, bodyFatSamples, rows);
  }
}

/** Brings the stored readings of `dateRange` in line with `read`. Call it in a transaction. */
export function applySampleRead(
  database: Database,
  metric: SampleMetric,
  dateRange: DateRange,
  read: SampleRead,
): void {
  const storedReadings = listStoredReadings(database, metric, dateRange);
  const detachedSamples = database
    .select({ id: detachedHealthSamples.healthSampleId, occurredAt: detachedHealthSamples.occurredAt })
    .from(detachedHealthSamples)
    .all();
  const { upsertedSamples, deletedIds } = planSampleChanges(read, storedReadings, detachedSamples);

  // A corrected sample keeps the date and clock time of the time zone where it was first stored.
  const storedTimes = new Map(storedReadings.map((reading) => [reading.occurredAt, pickEntryTime(reading)]));
  const timedSamples = upsertedSamples.map((sample) => ({
    ...sample,
    ...(storedTimes.get(sample.occurredAt) ?? buildEntryTime(new Date(sample.occurredAt))),
  }));
  deleteSamples(database, metric, [...deletedIds, ...upsertedSamples.map(({ id }) => id)]);
  insertSamples(database, metric, timedSamples);
}
