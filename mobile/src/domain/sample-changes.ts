import type { HealthSample } from './health-records';
import { MS_PER_MINUTE } from './local-date';
import { roundTo } from './rounding';

/** A reading in the app's database. `id` is its health sample ID, or null if it was typed or imported. */
export type StoredReading = Omit<HealthSample, 'id'> & { id: string | null };

export interface SampleRead {
  samples: readonly HealthSample[];
  /** The IDs that this phone's health store returned in the read before this one. */
  previousIds: readonly string[];
  /** From this instant on, in epoch milliseconds, `samples` has every sample in the health store. */
  completeFrom: number;
}

interface SampleChanges {
  upsertedSamples: HealthSample[];
  deletedIds: string[];
}

function getEpochMinute({ occurredAt }: Pick<HealthSample, 'occurredAt'>): number {
  return Math.floor(occurredAt / MS_PER_MINUTE);
}

function buildReadingKey(reading: StoredReading): string {
  return `${getEpochMinute(reading)}:${roundTo(reading.value, 1)}`;
}

/**
 * Compares a read of the health store with the stored readings. Sample IDs differ between phones, so
 * a reading that this phone's store has never returned is matched by time and value, and never deleted.
 */
export function planSampleChanges(
  { samples, previousIds, completeFrom }: SampleRead,
  storedReadings: readonly StoredReading[],
  detachedSamples: readonly Omit<HealthSample, 'value'>[],
): SampleChanges {
  const currentIds = new Set(samples.map(({ id }) => id));
  const knownIds = new Set([...previousIds, ...currentIds]);
  const detachedIds = new Set(detachedSamples.map(({ id }) => id));
  const storedById = new Map(storedReadings.map((reading) => [reading.id, reading]));
  const foreignReadingKeys = new Set(
    storedReadings.filter(({ id }) => id === null || !knownIds.has(id)).map(buildReadingKey),
  );
  const foreignDetachedMinutes = new Set(
    detachedSamples.filter(({ id }) => !currentIds.has(id)).map(getEpochMinute),
  );

  function needsUpsert(sample: HealthSample): boolean {
    if (detachedIds.has(sample.id)) return false;
    const stored = storedById.get(sample.id);
    if (stored) return stored.occurredAt !== sample.occurredAt || stored.value !== sample.value;
    return (
      !foreignReadingKeys.has(buildReadingKey(sample)) && !foreignDetachedMinutes.has(getEpochMinute(sample))
    );
  }

  function needsDeletion(id: string): boolean {
    const stored = storedById.get(id);
    if (!stored || currentIds.has(id) || detachedIds.has(id)) return false;
    return stored.occurredAt >= completeFrom;
  }

  return { upsertedSamples: samples.filter(needsUpsert), deletedIds: previousIds.filter(needsDeletion) };
}
