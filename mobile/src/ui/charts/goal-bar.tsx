import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { ANIMATION_DURATION_MS, RADIUS, type ColorName } from '../theme';
import { useColors } from '../theme-context';
import { sumSegments, type BarSegment } from './bar-layout';
import { ChartLegend } from './chart-legend';
import { LINE_STYLES } from './chart-marks';
import type { LegendItem, ValueAxisOptions } from './chart-types';
import { MAX_AXIS_FONT_SCALE } from './use-chart-layout';
import { calculateValueAxis } from './value-axis';

interface GoalBarProps {
  summary: string;
  segments: readonly BarSegment[];
  goalValue: number | null;
  valueAxis: ValueAxisOptions;
  legend: LegendItem[];
}

const GOAL_MARK_HEIGHT = 36;
const TICK_LABEL_WIDTH = 56;

function Segment({ percent, color }: { percent: number; color: ColorName }): ReactElement {
  const animatedPercent = useDerivedValue(() => withTiming(percent, { duration: ANIMATION_DURATION_MS }));
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` as const }));
  return <Animated.View style={[{ backgroundColor: useColors()[color] }, widthStyle]} />;
}

/** One horizontal bar against a goal, for a single day. */
export function GoalBar({ summary, segments, goalValue, valueAxis, legend }: GoalBarProps): ReactElement {
  const colors = useColors();
  const { maxValue, ticks, fractionDigits } = calculateValueAxis({
    values: [sumSegments(segments), goalValue ?? 0],
    goalValues: [],
    minSpan: valueAxis.minSpan,
    includesZero: true,
  });
  const convertToPercent = (value: number): number => (100 * value) / maxValue;

  return (
    <Column gap="sm">
      <View accessible role="img" aria-label={summary}>
        <Row align="stretch" style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
          {segments.map(({ value, color }) => (
            <Segment key={color} percent={convertToPercent(value)} color={color} />
          ))}
        </Row>
        {goalValue !== null && (
          <Svg
            width={2}
            height={GOAL_MARK_HEIGHT}
            style={[styles.goalMark, { left: `${convertToPercent(goalValue)}%` }]}
          >
            <Line x1={1} x2={1} y1={0} y2={GOAL_MARK_HEIGHT} stroke={colors.text} {...LINE_STYLES.dashed} />
          </Svg>
        )}
        <View style={styles.axis}>
          {ticks.map((tick) => (
            <View
              key={tick}
              style={[styles.tick, tick > 0 && styles.centeredTick, { left: `${convertToPercent(tick)}%` }]}
            >
              <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}>
                {valueAxis.formatTick(tick, fractionDigits)}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <ChartLegend items={legend} />
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { height: 22, marginVertical: 7, borderRadius: RADIUS.badge, overflow: 'hidden' },
  goalMark: { position: 'absolute', top: 0, marginLeft: -1 },
  axis: { height: 18 },
  tick: { position: 'absolute', bottom: 0, width: TICK_LABEL_WIDTH },
  centeredTick: { marginLeft: -TICK_LABEL_WIDTH / 2, alignItems: 'center' },
});
