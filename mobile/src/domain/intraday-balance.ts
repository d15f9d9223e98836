import { uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { isExerciseCounted, type DailySummary } from './daily-summary';
import type { Entry } from './entries';
import { getEntryMinuteOfDay } from './entry-time';

/** A minute at which meals or exercise change the balance at once. */
export interface BalanceStep {
  minuteOfDay: number;
  /** The names of that minute's entries. */
  names: string[];
  balanceBeforeKcal: number;
  balanceAfterKcal: number;
}

/**
 * Returns the steps of one day in time order, ending with `summary.balanceKcal` at `endMinuteOfDay`.
 * Resting energy and the health store's active energy are stored as daily totals, so they accrue evenly.
 */
export function listBalanceSteps(
  summary: DailySummary,
  entries: readonly Entry[],
  endMinuteOfDay: number,
): BalanceStep[] {
  const changes = entries
    .filter((entry) => entry.kind !== 'weight')
    .filter((entry) => entry.kind === 'meal' || isExerciseCounted(entry, summary))
    .map((entry) => ({
      name: entry.name,
      // After travel to the west, an entry's clock time can be later than the current one.
      minuteOfDay: Math.min(getEntryMinuteOfDay(entry), endMinuteOfDay),
      kcal: entry.kind === 'meal' ? entry.kcal : -entry.kcal,
    }));
  const accruingKcal = summary.expenditureKcal - summary.countedExerciseKcal;
  const minutes = uniq([...changes.map(({ minuteOfDay }) => minuteOfDay), endMinuteOfDay]);

  let entryTotalKcal = 0;
  return minutes
    .sort((first, second) => first - second)
    .map((minuteOfDay) => {
      const stepChanges = changes.filter((change) => change.minuteOfDay === minuteOfDay);
      const accruedKcal =
        minuteOfDay === endMinuteOfDay ? accruingKcal : (accruingKcal * minuteOfDay) / endMinuteOfDay;
      const balanceBeforeKcal = entryTotalKcal - accruedKcal;
      entryTotalKcal += sumBy(stepChanges, ({ kcal }) => kcal);
      return {
        minuteOfDay,
        names: stepChanges.map(({ name }) => name),
        balanceBeforeKcal,
        balanceAfterKcal: entryTotalKcal - accruedKcal,
      };
    });
}
