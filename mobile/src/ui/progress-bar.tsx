import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, RADIUS, type ColorName } from './theme';
import { useColors } from './theme-context';

interface ProgressBarProps {
  /** Clamped to [0, 1]. */
  fraction: number;
  color: ColorName;
  trackColor?: ColorName;
}

/** Hidden from screen readers: show the same amount as text beside it. */
export function ProgressBar({
  fraction,
  color,
  trackColor = 'surfaceMuted',
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  const targetPercent = clamp(fraction, 0, 1) * 100;
  const percent = useDerivedValue(() => withTiming(targetPercent, { duration: ANIMATION_DURATION_MS }));
  const widthStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` as const }));
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADIUS.pill, overflow: 'hidden' } });
