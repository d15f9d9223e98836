import { scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { SPACING } from '../theme';
import type { ChartLayout } from './chart-types';
import type { ValueAxis } from './value-axis';

export const MAX_AXIS_FONT_SCALE = 1.2;

/** The screen's and the card's padding on both sides, which gives the width until it is measured. */
const USUAL_HORIZONTAL_PADDING = 4 * SPACING.lg;
const TICK_CHARACTER_WIDTH = 7;
/** Charts above one another share a plot width unless a tick is longer than this. */
const MIN_TICK_LENGTH = 5;
/** Keeps a mark on the lowest or highest value inside the plot. */
const VERTICAL_INSET = 5;

interface ChartLayoutInput {
  axis: ValueAxis;
  tickLabels: string[];
  slotCount: number;
  height: number;
}

interface MeasuredChartLayout {
  layout: ChartLayout;
  frameWidth: number;
  measureFrame: (event: LayoutChangeEvent) => void;
}

export function useChartLayout({
  axis,
  tickLabels,
  slotCount,
  height,
}: ChartLayoutInput): MeasuredChartLayout {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [frameWidth, setFrameWidth] = useState(windowWidth - USUAL_HORIZONTAL_PADDING);
  const tickLength = Math.max(MIN_TICK_LENGTH, ...tickLabels.map((label) => label.length));
  const tickWidth = tickLength * TICK_CHARACTER_WIDTH * Math.min(fontScale, MAX_AXIS_FONT_SCALE);
  const width = Math.round(frameWidth - tickWidth - SPACING.xs);
  const { minValue, maxValue } = axis;

  function measureFrame({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0.
    if (nativeEvent.layout.width > 0) setFrameWidth(nativeEvent.layout.width);
  }

  const scaleX = scaleLinear([0, slotCount], [0, width]);
  const scaleY = scaleLinear([minValue, maxValue], [height - VERTICAL_INSET, VERTICAL_INSET]);
  return {
    layout: { width, height, slotCount, minValue, maxValue, scaleX, scaleY },
    frameWidth,
    measureFrame,
  };
}
