import { area, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import type { ColorName } from '../theme';
import { useColors } from '../theme-context';
import { PARTIAL_OPACITY, type ChartLayout, type ChartPoint } from './chart-types';

export const LINE_STYLES = {
  solid: { strokeWidth: 2, strokeLinecap: 'round' },
  dashed: { strokeWidth: 1.25, strokeDasharray: '3.5 3', strokeOpacity: 0.75 },
  dotted: { strokeWidth: 2.5, strokeDasharray: '0.1 5.5', strokeLinecap: 'round' },
  /** Fills the gaps of a dashed line, so that it stays visible on a bar of a similar color. */
  underlay: { strokeWidth: 1.25, strokeOpacity: 0.7 },
} as const;

interface MarkProps {
  layout: ChartLayout;
  color: ColorName;
}

interface LineMarkProps extends MarkProps {
  points: readonly ChartPoint[];
  lineStyle?: keyof typeof LINE_STYLES;
}

export function LineMark({ layout, points, color, lineStyle = 'solid' }: LineMarkProps): ReactElement {
  const buildPath = line<ChartPoint>(
    ({ x }) => layout.scaleX(x),
    ({ value }) => layout.scaleY(value),
  );
  return (
    <Path
      d={buildPath(points) ?? ''}
      fill="none"
      stroke={useColors()[color]}
      strokeLinejoin="round"
      {...LINE_STYLES[lineStyle]}
    />
  );
}

interface BandPoint {
  x: number;
  lowValue: number;
  highValue: number;
}

/** A translucent range, such as the uncertainty of a forecast. */
export function BandMark({
  layout,
  points,
  color,
}: MarkProps & { points: readonly BandPoint[] }): ReactElement {
  const buildPath = area<BandPoint>(
    ({ x }) => layout.scaleX(x),
    ({ lowValue }) => layout.scaleY(lowValue),
    ({ highValue }) => layout.scaleY(highValue),
  );
  return <Path d={buildPath(points) ?? ''} fill={useColors()[color]} fillOpacity={0.2} />;
}

interface PointMarkProps extends MarkProps {
  point: ChartPoint;
  /** `ring` marks a missing value, and `emphasized` the latest or the inspected one. */
  variant?: 'dot' | 'lightDot' | 'ring' | 'emphasized';
  isPartial?: boolean;
}

export function PointMark({
  layout,
  point,
  color,
  variant = 'dot',
  isPartial,
}: PointMarkProps): ReactElement {
  const colors = useColors();
  const variants = {
    dot: { r: 3, fill: colors[color] },
    lightDot: { r: 2.5, fill: colors[color], opacity: PARTIAL_OPACITY },
    ring: { r: 2.5, fill: colors.surface, stroke: colors[color], strokeWidth: 1.2 },
    emphasized: { r: 5, fill: colors[color], stroke: colors.surface, strokeWidth: 1.5 },
  };
  return (
    <Circle
      cx={layout.scaleX(point.x)}
      cy={layout.scaleY(point.value)}
      fillOpacity={isPartial ? PARTIAL_OPACITY : 1}
      {...variants[variant]}
    />
  );
}
