import type { DailySummary } from '../../../domain/daily-summary';
import type { MovingWindow } from '../../../domain/moving-average';
import type { ChartPoint } from '../../../ui/charts/chart-types';

/** Returns the average of `days` in the axis unit, or null if they have no value. */
export type AverageFunction = (days: readonly DailySummary[]) => number | null;

/** The line breaks where a whole window has no value. */
export function buildMovingAverageLines(
  windows: readonly MovingWindow[],
  calculateAverage: AverageFunction,
): ChartPoint[][] {
  const lines: ChartPoint[][] = [[]];
  for (const { x, days } of windows) {
    const value = calculateAverage(days);
    if (value === null) lines.push([]);
    else lines.at(-1)?.push({ x, value });
  }
  return lines.filter((points) => points.length > 0);
}

/** Returns a line across the whole chart for each level that is not null. */
export function buildLevelLines(levels: readonly (number | null)[], slotCount: number): ChartPoint[][] {
  return levels
    .filter((value) => value !== null)
    .map((value) => [
      { x: 0, value },
      { x: slotCount, value },
    ]);
}
