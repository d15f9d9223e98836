import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Line } from 'react-native-svg';
import { Column } from '../layout';
import { useColors } from '../theme-context';
import { EdgeLabel, GridLines, TickLabels, XAxisLabels } from './chart-axes';
import { ChartLegend } from './chart-legend';
import { LineMark } from './chart-marks';
import { ChartTooltip } from './chart-tooltip';
import type { BaseChartProps, ChartGoal, ChartInspection, ChartLayout } from './chart-types';
import { useChartInspection } from './use-chart-inspection';
import { useChartLayout } from './use-chart-layout';
import { calculateValueAxis } from './value-axis';

/** `inspectedIndex` is the index in `inspection.xValues` of the item whose tooltip is shown. */
type RenderLayer = (layout: ChartLayout, inspectedIndex: number | null) => ReactNode;

interface ChartFrameProps extends BaseChartProps {
  /** Every value that the axis must cover. */
  values: readonly number[];
  includesZero?: boolean;
  inspection: ChartInspection;
  /** Returns SVG elements, which are drawn above the grid and below the goal. */
  children: RenderLayer;
  /** Returns absolutely positioned views, which are drawn above the goal. */
  renderForeground?: RenderLayer;
}

const DEFAULT_PLOT_HEIGHT = 136;
const ADJUST_ACTIONS: ViewProps['accessibilityActions'] = [{ name: 'increment' }, { name: 'decrement' }];

function GoalLines({ layout, goal }: { layout: ChartLayout; goal: ChartGoal }): ReactElement[] {
  return goal.lines
    .filter((points) => points.every(({ value }) => value >= layout.minValue && value <= layout.maxValue))
    .map((points, index) => (
      <G key={index}>
        <LineMark layout={layout} points={points} color="surface" lineStyle="underlay" />
        <LineMark layout={layout} points={points} color="text" lineStyle="dashed" />
      </G>
    ));
}

function DistantGoalLabel({ text, isAbove }: { text: string; isAbove: boolean }): ReactElement {
  return <EdgeLabel text={`${isAbove ? '↑' : '↓'} ${text}`} style={isAbove ? { top: 0 } : { bottom: 0 }} />;
}

/** The axes, goal line, legend and touch inspection that all charts share. */
export function ChartFrame(props: ChartFrameProps): ReactElement {
  const { summary, xAxis, valueAxis, goal, legend = [], values, includesZero = false, inspection } = props;
  const colors = useColors();
  const goalValues = goal?.lines.flat().map(({ value }) => value) ?? [];
  const axis = calculateValueAxis({ values, goalValues, includesZero, minSpan: valueAxis.minSpan });
  const tickLabels = axis.ticks.map((tick) => valueAxis.formatTick(tick, axis.fractionDigits));
  const height = props.plotHeight ?? DEFAULT_PLOT_HEIGHT;
  const { layout, frameWidth, measureFrame } = useChartLayout({
    axis,
    tickLabels,
    slotCount: xAxis.slotCount,
    height,
  });

  const positions = inspection.xValues.map((x) => layout.scaleX(x));
  const { gesture, selectedIndex, isVisible, moveSelection } = useChartInspection(positions);
  const tooltip = selectedIndex === null ? undefined : inspection.describeItem(selectedIndex);
  const inspectedIndex = isVisible && tooltip ? selectedIndex : null;
  const anchorX = inspectedIndex === null ? undefined : positions[inspectedIndex];

  return (
    <Column gap="xs" onLayout={measureFrame}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          // iOS derives the adjustable trait from this role only, not from role="slider".
          accessibilityRole="adjustable"
          aria-label={summary}
          aria-valuemin={0}
          aria-valuemax={positions.length}
          aria-valuenow={tooltip && selectedIndex !== null ? selectedIndex + 1 : 0}
          aria-valuetext={
            tooltip ? [tooltip.title, tooltip.value, ...(tooltip.details ?? [])].join(', ') : ''
          }
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            moveSelection(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
        >
          <View aria-hidden style={styles.drawing}>
            <View>
              <Svg width={frameWidth} height={height}>
                <GridLines layout={layout} ticks={axis.ticks} />
                {anchorX !== undefined && (
                  <Line x1={anchorX} x2={anchorX} y1={0} y2={height} stroke={colors.text} />
                )}
                {props.children(layout, inspectedIndex)}
                {goal && <GoalLines layout={layout} goal={goal} />}
              </Svg>
              {props.renderForeground?.(layout, inspectedIndex)}
              <TickLabels layout={layout} ticks={axis.ticks} labels={tickLabels} />
              {goal && axis.distantGoal !== null && (
                <DistantGoalLabel
                  text={goal.formatValue(axis.distantGoal)}
                  isAbove={axis.distantGoal > axis.maxValue}
                />
              )}
            </View>
            <XAxisLabels layout={layout} labels={xAxis.labels} />
          </View>
        </View>
      </GestureDetector>
      {legend.length > 0 && <ChartLegend items={legend} />}
      {tooltip && anchorX !== undefined && (
        <ChartTooltip {...tooltip} anchorX={anchorX} frameWidth={frameWidth} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });
