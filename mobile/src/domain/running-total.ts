import { listPositionedDays, type Bucket, type PositionedDay } from './chart-buckets';

export interface RunningTotal extends PositionedDay {
  balanceKcal: number;
  /** The sum of the balance goals of the same logged days. */
  goalKcal: number;
}

/** Returns the totals up to and including each day. A day that is not logged adds to neither. */
export function listRunningTotals(buckets: readonly Bucket[]): RunningTotal[] {
  let balanceKcal = 0;
  let goalKcal = 0;
  return listPositionedDays(buckets).map(({ x, summary }) => {
    if (summary.isLogged) {
      balanceKcal += summary.balanceKcal;
      goalKcal += summary.goals.balanceKcal;
    }
    return { x, summary, balanceKcal, goalKcal };
  });
}
