import type { ReactElement } from 'react';
import { LineGraph } from 'react-native-graph';
import type { ColorName } from '../theme';
import { useColors } from '../theme-context';
import type { ChartLayout, ChartPoint } from './chart-types';

const LINE_THICKNESS = 2.5;
/** react-native-graph takes x as a Date, which holds whole milliseconds. */
const MS_PER_SLOT = 1_000_000;

interface GraphLineProps {
  layout: ChartLayout;
  points: readonly ChartPoint[];
  color: ColorName;
}

function convertToDate(x: number): Date {
  return new Date(x * MS_PER_SLOT);
}

/** A react-native-graph line that is aligned with the frame's scales. */
export function GraphLine({ layout, points, color }: GraphLineProps): ReactElement {
  const { slotCount, minValue, maxValue, scaleY } = layout;
  return (
    <LineGraph
      animated={false}
      color={useColors()[color]}
      lineThickness={LINE_THICKNESS}
      points={points.map(({ x, value }) => ({ date: convertToDate(x), value }))}
      range={{
        x: { min: convertToDate(0), max: convertToDate(slotCount) },
        y: { min: minValue, max: maxValue },
      }}
      // The graph insets its drawing by lineThickness on every side.
      style={{
        position: 'absolute',
        left: -LINE_THICKNESS,
        top: scaleY(maxValue) - LINE_THICKNESS,
        width: layout.width + 2 * LINE_THICKNESS,
        height: scaleY(minValue) - scaleY(maxValue) + 2 * LINE_THICKNESS,
      }}
    />
  );
}
