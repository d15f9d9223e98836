import { useEffect, type ReactElement } from 'react';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useColors } from './theme-context';

const PULSE_DURATION_MS = 800;

/** A pulsing block that stands for content being fetched from the network. */
export function Skeleton({
  width = '100%',
  height,
}: {
  width?: number | `${number}%`;
  height: number;
}): ReactElement {
  const backgroundColor = useColors().surfaceMuted;
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  return <Animated.View aria-hidden style={{ width, height, opacity, backgroundColor, borderRadius: 8 }} />;
}
