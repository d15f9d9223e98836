import type { ColorName } from '../theme';

/** The x axis runs from 0 to `slotCount`, so the center of slot `index` is at `index + 0.5`. */
export interface ChartPoint {
  x: number;
  value: number;
}

export interface XAxis {
  slotCount: number;
  labels: { x: number; text: string }[];
}

export interface ValueAxisOptions {
  /** The smallest range of the axis, so that equal or nearly equal values are not magnified. */
  minSpan: number;
  formatTick: (value: number, fractionDigits: number) => string;
}

export interface ChartGoal {
  lines: ChartPoint[][];
  /** Formats a goal that is too far from the data to draw, for its label at the edge. */
  formatValue: (value: number) => string;
}

export interface LegendItem {
  label: string;
  color: ColorName;
  mark?: 'dot' | 'lightDot' | 'ring' | 'solid' | 'dashed' | 'dotted';
}

export interface TooltipContent {
  title: string;
  value: string;
  details?: string[];
}

export interface ChartInspection {
  /** The x of each item that can be inspected, in ascending order. */
  xValues: number[];
  describeItem: (index: number) => TooltipContent | undefined;
}

/** The size of the plot area in points, and the conversion from data to positions in it. */
export interface ChartLayout {
  width: number;
  height: number;
  slotCount: number;
  minValue: number;
  maxValue: number;
  scaleX: (x: number) => number;
  scaleY: (value: number) => number;
}

/** The props that every chart passes on to its frame. */
export interface BaseChartProps {
  /** What a screen reader says for the whole chart. */
  summary: string;
  xAxis: XAxis;
  valueAxis: ValueAxisOptions;
  goal?: ChartGoal;
  legend?: LegendItem[];
  plotHeight?: number;
}

/** Today's marks are lighter, because the day is not over. */
export const PARTIAL_OPACITY = 0.45;
