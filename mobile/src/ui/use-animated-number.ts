import { useEffect, useRef, useState } from 'react';
import { Easing, useReducedMotion } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from './theme';

const easeOutCubic = Easing.out(Easing.cubic);

/** Returns a number that moves to `targetValue` on each change, for values that are drawn as text. */
export function useAnimatedNumber(targetValue: number): number {
  const isMotionReduced = useReducedMotion();
  const [value, setValue] = useState(targetValue);
  const latestValue = useRef(targetValue);

  useEffect(() => {
    const startValue = latestValue.current;
    if (isMotionReduced || startValue === targetValue) return;
    let startTimestamp: number | undefined;
    let frameId = requestAnimationFrame(function drawFrame(timestamp) {
      startTimestamp ??= timestamp;
      const progress = Math.min(1, (timestamp - startTimestamp) / ANIMATION_DURATION_MS);
      latestValue.current = targetValue - (targetValue - startValue) * (1 - easeOutCubic(progress));
      setValue(latestValue.current);
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [targetValue, isMotionReduced]);

  return isMotionReduced ? targetValue : value;
}
