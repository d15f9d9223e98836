import type { ChartPoint } from './chart-types';

/** Returns one level line for each run of slots with the same value. Null leaves a gap. */
export function buildStepLines(slotValues: readonly (number | null)[]): ChartPoint[][] {
  const lines: [start: ChartPoint, end: ChartPoint][] = [];
  slotValues.forEach((value, index) => {
    if (value === null) return;
    const end = { x: index + 1, value };
    const currentLine = value === slotValues[index - 1] ? lines.at(-1) : undefined;
    if (currentLine) currentLine[1] = end;
    else lines.push([{ x: index, value }, end]);
  });
  return lines;
}
