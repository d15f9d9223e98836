import { desc, eq, getTableColumns, gt, lte } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';
import { findJoinedSample } from '../domain/body-fat';
import type { WeightEntry } from '../domain/entries';
import { getSingleDayRange, type DateRange, type LocalDate } from '../domain/local-date';
import { INSERTION_ORDER, type Database } from './database';
import { defineRangeQuery, matchRequestedRange } from './range-query';
import { bodyFatSamples, detachedHealthSamples, weightEntries } from './schema';

/** Returns the rows as stored, without joined body fat samples. */
export const listStoredWeights = defineRangeQuery(getTableColumns(weightEntries), (select) =>
  select
    .from(weightEntries)
    .where(matchRequestedRange(weightEntries.localDate))
    .orderBy(weightEntries.localDate, weightEntries.occurredAt, INSERTION_ORDER),
);

export const listBodyFatSamples = defineRangeQuery(getTableColumns(bodyFatSamples), (select) =>
  select
    .from(bodyFatSamples)
    .where(matchRequestedRange(bodyFatSamples.localDate))
    .orderBy(bodyFatSamples.localDate, bodyFatSamples.occurredAt),
);

/** Returns the weights as the user sees them: each with the body fat sample that joins it. */
export function listWeightEntries(database: Database, dateRange: DateRange): WeightEntry[] {
  const weightsByDate = groupBy(listStoredWeights(database, dateRange), ({ localDate }) => localDate);
  const samplesByDate = groupBy(listBodyFatSamples(database, dateRange), ({ localDate }) => localDate);
  return Object.entries(weightsByDate).flatMap(([localDate, weights]) =>
    weights.map((weight) => {
      const sample = findJoinedSample(weight, weights, samplesByDate[localDate] ?? []);
      return sample ? { ...weight, bodyFatPercent: sample.bodyFatPercent } : weight;
    }),
  );
}

/** Returns the latest weight on or before `localDate`, else the earliest after it. */
export function findNearestWeight(database: Database, localDate: LocalDate): WeightEntry | null {
  const latestWeight = database
    .select()
    .from(weightEntries)
    .where(lte(weightEntries.localDate, localDate))
    .orderBy(desc(weightEntries.localDate), desc(weightEntries.occurredAt), desc(INSERTION_ORDER))
    .limit(1)
    .get();
  if (latestWeight) return latestWeight;
  const laterWeights = database.select().from(weightEntries).where(gt(weightEntries.localDate, localDate));
  return laterWeights.orderBy(weightEntries.localDate, weightEntries.occurredAt).limit(1).get() ?? null;
}

/** Stops later syncs from undoing the user's edit or deletion of a weight and its joined body fat. */
export function detachFromHealthStore(database: Database, entryId: string): void {
  const weight = database.select().from(weightEntries).where(eq(weightEntries.id, entryId)).get();
  if (!weight) return;
  const dateRange = getSingleDayRange(weight.localDate);
  const sample = findJoinedSample(
    weight,
    listStoredWeights(database, dateRange),
    listBodyFatSamples(database, dateRange),
  );
  if (sample)
    database.delete(bodyFatSamples).where(eq(bodyFatSamples.healthSampleId, sample.healthSampleId)).run();
  for (const { healthSampleId, occurredAt } of sample ? [weight, sample] : [weight]) {
    if (healthSampleId)
      database
        .insert(detachedHealthSamples)
        .values({ healthSampleId, occurredAt })
        .onConflictDoNothing()
        .run();
  }
}
