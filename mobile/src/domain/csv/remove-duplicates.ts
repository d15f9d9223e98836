import { countBy, partition } from 'es-toolkit/array';
import type { ExerciseEntry, MealEntry, WeightEntry } from '../entries';
import { getEntryMinuteOfDay, type EntryTime } from '../entry-time';
import { roundTo } from '../rounding';
import type { ImportedEntries } from './imported-entries';
import type { RowTime } from './read-row-time';

interface StoredEntries {
  meals: MealEntry[];
  exercises: ExerciseEntry[];
  weights: WeightEntry[];
}

type ComparableEntry = EntryTime & ({ name: string; kcal: number } | { weightKg: number });

function buildDayKey(entry: ComparableEntry): string {
  const content = 'weightKg' in entry ? roundTo(entry.weightKg, 1) : `${entry.kcal}|${entry.name}`;
  return `${entry.localDate}|${content}`;
}

function buildMinuteKey(entry: ComparableEntry): string {
  return `${getEntryMinuteOfDay(entry)}|${buildDayKey(entry)}`;
}

/** Lowers the count of `key`. Returns false if it was already 0. */
function decrementCount(counts: Record<string, number>, key: string): boolean {
  const count = counts[key] ?? 0;
  if (count > 0) counts[key] = count - 1;
  return count > 0;
}

function listNewEntries<Entry extends ComparableEntry & RowTime>(
  importedEntries: Entry[],
  storedEntries: ComparableEntry[],
): Entry[] {
  const dayCounts = countBy(storedEntries, buildDayKey);
  const minuteCounts = countBy(storedEntries, buildMinuteKey);
  const [timedDuplicates, remainingEntries] = partition(
    importedEntries,
    (entry) => entry.hasClockTime && decrementCount(minuteCounts, buildMinuteKey(entry)),
  );
  for (const entry of timedDuplicates) decrementCount(dayCounts, buildDayKey(entry));
  return remainingEntries.filter(
    (entry) => entry.hasClockTime || !decrementCount(dayCounts, buildDayKey(entry)),
  );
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
