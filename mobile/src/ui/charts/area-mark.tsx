import { area } from 'd3-shape';
import { useId, type ReactElement } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { ColorName } from '../theme';
import { useColors } from '../theme-context';
import type { ChartLayout, ChartPoint } from './chart-types';

export interface SignColors {
  positive: ColorName;
  negative: ColorName;
}

interface AreaMarkProps {
  layout: ChartLayout;
  points: readonly ChartPoint[];
  /** One color fades toward the bottom of the plot. Two colors fill toward zero from either side. */
  fill: ColorName | SignColors;
}

type GradientStop = [offset: number, color: ColorName, opacity: number];

function listGradientStops({ layout, fill }: AreaMarkProps): GradientStop[] {
  if (typeof fill === 'string')
    return [
      [0, fill, 0.26],
      [1, fill, 0],
    ];
  const zeroOffset = layout.scaleY(0) / layout.height;
  return [
    [0, fill.positive, 0.45],
    [zeroOffset, fill.positive, 0.16],
    [zeroOffset, fill.negative, 0.12],
    [1, fill.negative, 0.4],
  ];
}

export function AreaMark(props: AreaMarkProps): ReactElement {
  const { layout, points, fill } = props;
  const colors = useColors();
  const gradientId = useId();
  const buildPath = area<ChartPoint>(
    ({ x }) => layout.scaleX(x),
    typeof fill === 'string' ? layout.height : layout.scaleY(0),
    ({ value }) => layout.scaleY(value),
  );
  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={0}
          y2={layout.height}
        >
          {listGradientStops(props).map(([offset, color, opacity], index) => (
            <Stop key={index} offset={offset} stopColor={colors[color]} stopOpacity={opacity} />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={buildPath(points) ?? ''} fill={`url(#${gradientId})`} />
    </>
  );
}
