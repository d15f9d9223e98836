import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { SPACING, type ColorName } from '../theme';
import { AreaMark, type SignColors } from './area-mark';
import { ChartFrame } from './chart-frame';
import { LineMark, PointMark } from './chart-marks';
import type { BaseChartProps, ChartInspection, ChartLayout, ChartPoint } from './chart-types';
import { GraphLine } from './graph-line';

export interface LineMarker extends ChartPoint {
  /** Without a variant the marker appears only while it is inspected. */
  variant?: ComponentProps<typeof PointMark>['variant'];
  color?: ColorName;
  isPartial?: boolean;
}

interface LineChartProps extends BaseChartProps {
  points: readonly ChartPoint[];
  color: ColorName;
  /** Fills the area between the line and zero by its sign, and keeps zero on the axis. */
  signColors?: SignColors;
  /** The items that can be inspected, in ascending order of x. They need not lie on the line. */
  markers: readonly LineMarker[];
  describeMarker: ChartInspection['describeItem'];
  /** A dotted continuation of the line, for a day that is not over. */
  partialPoints?: readonly ChartPoint[];
  overlayLines?: readonly ChartPoint[][];
  /** Further values that the axis must cover. */
  extraValues?: readonly number[];
}

/** Puts a dot on each point and emphasizes the last. */
export function markReadings(points: readonly ChartPoint[]): LineMarker[] {
  return points.map(({ x, value }, index) => ({
    x,
    value,
    variant: index === points.length - 1 ? 'emphasized' : 'dot',
  }));
}

export function LineChart(props: LineChartProps): ReactElement {
  const {
    points,
    color,
    signColors,
    markers,
    describeMarker,
    partialPoints = [],
    overlayLines = [],
    extraValues = [],
    ...frameProps
  } = props;

  function renderLineAndMarkers(layout: ChartLayout, inspectedIndex: number | null): ReactElement {
    const variants = markers.map(({ variant }, index) => (index === inspectedIndex ? 'emphasized' : variant));
    return (
      <>
        {points.length > 1 && <GraphLine layout={layout} points={points} color={color} />}
        <Svg width={layout.width + SPACING.sm} height={layout.height} style={styles.markers}>
          {markers.map((marker, index) => {
            const variant = variants[index];
            const markProps = { point: marker, color: marker.color ?? color, isPartial: marker.isPartial };
            return variant && <PointMark key={index} layout={layout} variant={variant} {...markProps} />;
          })}
        </Svg>
      </>
    );
  }

  return (
    <ChartFrame
      {...frameProps}
      includesZero={signColors !== undefined}
      values={[...[...points, ...markers, ...overlayLines.flat()].map(({ value }) => value), ...extraValues]}
      inspection={{ xValues: markers.map(({ x }) => x), describeItem: describeMarker }}
      renderForeground={renderLineAndMarkers}
    >
      {(layout) => (
        <>
          {points.length > 1 && <AreaMark layout={layout} points={points} fill={signColors ?? color} />}
          {partialPoints.length > 1 && (
            <LineMark layout={layout} points={partialPoints} color={color} lineStyle="dotted" />
          )}
          {overlayLines.map((linePoints, index) => (
            <LineMark key={index} layout={layout} points={linePoints} color="text" />
          ))}
        </>
      )}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({ markers: { position: 'absolute', left: 0, top: 0 } });
