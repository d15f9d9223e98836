import { memo, type ReactElement } from 'react';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import { Rect } from 'react-native-svg';
import { ANIMATION_DURATION_MS } from '../theme';
import { useColors } from '../theme-context';
import type { BarRect } from './bar-layout';
import { PARTIAL_OPACITY } from './chart-types';

const AnimatedRect = Animated.createAnimatedComponent(Rect);
const TIMING = { duration: ANIMATION_DURATION_MS };

/** One segment of a bar. It moves to a new position and height on the UI thread. */
export const BarMark = memo(function BarMark({
  x,
  y,
  width,
  height,
  cornerRadius,
  color,
  isPartial,
}: BarRect): ReactElement {
  const animatedY = useDerivedValue(() => withTiming(y, TIMING));
  const animatedHeight = useDerivedValue(() => withTiming(height, TIMING));
  const animatedProps = useAnimatedProps(() => ({ y: animatedY.get(), height: animatedHeight.get() }));
  return (
    <AnimatedRect
      x={x}
      width={width}
      rx={cornerRadius}
      fill={useColors()[color]}
      fillOpacity={isPartial ? PARTIAL_OPACITY : 1}
      animatedProps={animatedProps}
    />
  );
});
