import { clamp, sumBy } from 'es-toolkit/math';
import type { ColorName } from '../theme';
import type { ChartLayout } from './chart-types';

export interface BarSegment {
  value: number;
  color: ColorName;
  /** Draws the segment lighter, as for today or an earlier period in a comparison. */
  isPartial?: boolean;
}

/** `stacked` segments must have one sign. `paired` segments stand side by side. */
export type BarArrangement = 'stacked' | 'paired';

export interface BarRect extends BarSegment {
  x: number;
  y: number;
  width: number;
  height: number;
  cornerRadius: number;
}

const SLOT_FILL_RATIO = 0.62;
const MAX_BAR_WIDTH = 30;
/** A value of 0 is data, so its bar stays visible. */
const MIN_BAR_HEIGHT = 2;
const MAX_CORNER_RADIUS = { single: 6, stacked: 3 };
const SEGMENT_GAP = 1;
const OUTLIER_RATIO = 4;
const MIN_BAR_COUNT_FOR_OUTLIER = 4;

export function sumSegments(segments: readonly BarSegment[]): number {
  return sumBy(segments, ({ value }) => value);
}

/**
 * Returns the values that the axis must cover. A single total that would flatten all the others is
 * replaced by a smaller value, and its bar is drawn with a break.
 */
export function limitOutlier(totals: readonly number[], minSpan: number): readonly number[] {
  const [largest = 0, secondLargest = 0] = totals.map(Math.abs).sort((first, second) => second - first);
  const usualMagnitude = Math.max(secondLargest, minSpan);
  if (totals.length < MIN_BAR_COUNT_FOR_OUTLIER || largest < usualMagnitude * OUTLIER_RATIO) return totals;
  return totals.map((total) => clamp(total, -1.5 * usualMagnitude, 1.5 * usualMagnitude));
}

export function getBarWidth({ width, slotCount }: ChartLayout, barsPerSlot = 1): number {
  return Math.min(MAX_BAR_WIDTH, ((width / slotCount) * SLOT_FILL_RATIO) / barsPerSlot);
}

function layOutStack(
  layout: ChartLayout,
  segments: readonly BarSegment[],
  x: number,
  width: number,
): BarRect[] {
  const total = sumSegments(segments);
  const visibleFraction = total === 0 ? 1 : clamp(total, layout.minValue, layout.maxValue) / total;
  const baselineY = layout.scaleY(0);
  const maxCornerRadius = MAX_CORNER_RADIUS[segments.length > 1 ? 'stacked' : 'single'];
  let endOffset = 0;
  return segments.map((segment, index) => {
    const length = Math.abs(layout.scaleY(segment.value * visibleFraction) - baselineY);
    const height = index === 0 ? Math.max(MIN_BAR_HEIGHT, length) : Math.max(0, length - SEGMENT_GAP);
    endOffset += Math.max(length, height);
    return {
      ...segment,
      x,
      width,
      height,
      cornerRadius: Math.min(maxCornerRadius, width / 3, height / 2),
      y: total < 0 ? baselineY + endOffset - height : baselineY - endOffset,
    };
  });
}

/** Returns the rectangles of one slot. A bar that exceeds the axis ends at its edge. */
export function layOutBar(
  layout: ChartLayout,
  segments: readonly BarSegment[],
  slotIndex: number,
  arrangement: BarArrangement,
): BarRect[] {
  const stacks = arrangement === 'paired' ? segments.map((segment) => [segment]) : [segments];
  const width = getBarWidth(layout, stacks.length);
  const pitch = width + 2 * SEGMENT_GAP;
  const firstX = layout.scaleX(slotIndex + 0.5) - (pitch * stacks.length) / 2 + SEGMENT_GAP;
  return stacks.flatMap((stack, index) => layOutStack(layout, stack, firstX + index * pitch, width));
}
