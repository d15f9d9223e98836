import type { Entry } from '../../domain/entries';
import type { MealSlot } from '../../domain/meal-slots';

/** Consecutive meal entries of one slot, or consecutive exercise and weight entries (`slot` null). */
export interface EntryGroup {
  key: string;
  slot: MealSlot | null;
  entries: Entry[];
  intakeKcal: number;
}

export function groupEntries(entries: readonly Entry[]): EntryGroup[] {
  const groups: EntryGroup[] = [];
  for (const entry of entries) {
    const slot = entry.kind === 'meal' ? entry.slot : null;
    const intakeKcal = entry.kind === 'meal' ? entry.kcal : 0;
    const lastGroup = groups.at(-1);
    if (lastGroup?.slot === slot) {
      lastGroup.entries.push(entry);
      lastGroup.intakeKcal += intakeKcal;
    } else {
      groups.push({ key: entry.id, slot, entries: [entry], intakeKcal });
    }
  }
  return groups;
}
