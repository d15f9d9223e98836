import type { ReactElement, ReactNode } from 'react';
import { G } from 'react-native-svg';
import { BarBreak } from './bar-break';
import { layOutBar, limitOutlier, sumSegments, type BarArrangement, type BarSegment } from './bar-layout';
import { BarMark } from './bar-mark';
import { ChartFrame } from './chart-frame';
import { LineMark, PointMark } from './chart-marks';
import type { BaseChartProps, ChartInspection, ChartLayout, ChartPoint, LegendItem } from './chart-types';

export interface Bar {
  /** Empty for a slot without a value. */
  segments: BarSegment[];
  /** Draws a ring on the zero line, for a past slot without data. */
  isMissing?: boolean;
}

interface BarChartProps extends BaseChartProps {
  /** One for each slot. */
  bars: readonly Bar[];
  arrangement?: BarArrangement;
  /** Solid lines above the bars, such as an average. */
  overlayLines?: readonly ChartPoint[][];
  /** Explains the ring in the legend, if a bar is missing. */
  missingLabel?: string;
  /** Explains the lighter color in the legend, if a partial bar stands beside others. */
  partialLabel?: string;
  describeBar: ChartInspection['describeItem'];
}

const UNINSPECTED_OPACITY = 0.4;

/** Signed, stacked or paired bars that start at zero. */
export function BarChart({
  bars,
  arrangement = 'stacked',
  overlayLines = [],
  legend = [],
  missingLabel,
  partialLabel,
  describeBar,
  ...frameProps
}: BarChartProps): ReactElement {
  const { minSpan, formatTick } = frameProps.valueAxis;
  const drawnBars = bars.filter(({ segments }) => segments.length > 0);
  const barValues =
    arrangement === 'stacked'
      ? limitOutlier(
          drawnBars.map(({ segments }) => sumSegments(segments)),
          minSpan,
        )
      : drawnBars.flatMap(({ segments }) => segments.map(({ value }) => value));
  const inspectableCount =
    bars.findLastIndex(({ segments, isMissing }) => isMissing || segments.length > 0) + 1;

  const partialSegment = bars.flatMap(({ segments }) => segments).find(({ isPartial }) => isPartial);
  const partialLegend: LegendItem[] =
    partialLabel !== undefined && partialSegment && drawnBars.length > 1
      ? [{ label: partialLabel, color: partialSegment.color, mark: 'lightDot' }]
      : [];
  const missingLegend: LegendItem[] =
    missingLabel !== undefined && bars.some(({ isMissing }) => isMissing)
      ? [{ label: missingLabel, color: 'textSecondary', mark: 'ring' }]
      : [];

  function renderBreaks(layout: ChartLayout): ReactNode {
    return bars.map(({ segments }, slotIndex) => {
      const total = sumSegments(segments);
      if (arrangement === 'paired' || (total >= layout.minValue && total <= layout.maxValue)) return null;
      const edge = total > 0 ? 'top' : 'bottom';
      return (
        <BarBreak
          key={slotIndex}
          layout={layout}
          slotIndex={slotIndex}
          edge={edge}
          label={formatTick(total, 0)}
        />
      );
    });
  }

  return (
    <ChartFrame
      {...frameProps}
      includesZero
      legend={[...legend, ...partialLegend, ...missingLegend]}
      values={[...barValues, ...overlayLines.flat().map(({ value }) => value)]}
      inspection={{
        xValues: bars.slice(0, inspectableCount).map((_, index) => index + 0.5),
        describeItem: describeBar,
      }}
      renderForeground={renderBreaks}
    >
      {(layout, inspectedIndex) => (
        <>
          {bars.map(({ segments, isMissing }, slotIndex) => (
            <G
              key={slotIndex}
              opacity={(inspectedIndex ?? slotIndex) === slotIndex ? 1 : UNINSPECTED_OPACITY}
            >
              {layOutBar(layout, segments, slotIndex, arrangement).map((rect, index) => (
                <BarMark key={index} {...rect} />
              ))}
              {isMissing && (
                <PointMark
                  layout={layout}
                  point={{ x: slotIndex + 0.5, value: 0 }}
                  color="textSecondary"
                  variant="ring"
                />
              )}
            </G>
          ))}
          {overlayLines.map((points, index) => (
            <LineMark key={index} layout={layout} points={points} color="text" />
          ))}
        </>
      )}
    </ChartFrame>
  );
}
