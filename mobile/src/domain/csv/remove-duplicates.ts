import { groupBy, partition } from 'es-toolkit/array';
import type { ExerciseEntry, MealEntry, WeightEntry } from '../entries';
import { getEntryMinuteOfDay, type EntryTime } from '../entry-time';
import { MS_PER_MINUTE } from '../local-date';
import { roundTo } from '../rounding';
import type { ImportedEntries } from './imported-entries';
import type { RowTime } from './read-row-time';

interface StoredEntries {
  meals: MealEntry[];
  exercises: ExerciseEntry[];
  weights: WeightEntry[];
}

type ComparableEntry = EntryTime & ({ name: string; kcal: number } | { weightKg: number });

function buildValueKey(entry: ComparableEntry): string {
  return 'weightKg' in entry ? String(roundTo(entry.weightKg, 1)) : `${entry.kcal}|${entry.name}`;
}

function buildDateKey(entry: ComparableEntry): string {
  return `${entry.localDate}|${buildValueKey(entry)}`;
}

function buildClockTimeKey(entry: ComparableEntry): string {
  return `${getEntryMinuteOfDay(entry)}|${buildDateKey(entry)}`;
}

/** Matches a UTC timestamp, whose clock time depends on the phone's zone at each import. */
function buildInstantKey(entry: ComparableEntry): string {
  return `${Math.floor(entry.occurredAt / MS_PER_MINUTE)}|${buildValueKey(entry)}`;
}

function listNewEntries<Entry extends ComparableEntry & RowTime>(
  importedEntries: Entry[],
  storedEntries: ComparableEntry[],
): Entry[] {
  const matchedEntries = new Set<ComparableEntry>();
  const isUnmatched = (entry: ComparableEntry): boolean => !matchedEntries.has(entry);

  function matchEntries(entries: Entry[], buildKey: (entry: ComparableEntry) => string): void {
    const storedEntriesByKey = groupBy(storedEntries.filter(isUnmatched), buildKey);
    for (const entry of entries.filter(isUnmatched)) {
      const storedEntry = storedEntriesByKey[buildKey(entry)]?.pop();
      if (storedEntry) matchedEntries.add(entry).add(storedEntry);
    }
  }

  const [timedEntries, untimedEntries] = partition(importedEntries, (entry) => entry.hasClockTime);
  matchEntries(timedEntries, buildClockTimeKey);
  matchEntries(timedEntries, buildInstantKey);
  matchEntries(untimedEntries, buildDateKey);
  return importedEntries.filter(isUnmatched);
}

/**
 * Drops the imported entries that are already stored. One stored entry matches one row, so two equal
 * rows stay two entries. A row without a time matches any time of its day, since meal times can change.
 */
export function removeDuplicates(imported: ImportedEntries, stored: StoredEntries): ImportedEntries {
  return {
    meals: listNewEntries(imported.meals, stored.meals),
    exercises: listNewEntries(imported.exercises, stored.exercises),
    weights: listNewEntries(imported.weights, stored.weights),
  };
}
