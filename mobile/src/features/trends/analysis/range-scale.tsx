import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, RADIUS, type ColorName } from '../../../ui/theme';
import { useColors } from '../../../ui/theme-context';

interface NumberRange {
  min: number;
  max: number;
}

export interface RangeScaleProps {
  /** The ends of the track. A marker outside them is drawn at the nearer end. */
  domain: NumberRange;
  highlightedRange: NumberRange;
  color: ColorName;
  markers: { value: number; color: ColorName }[];
}

const MARKER_SIZE = 16;
const TRACK_HEIGHT = 8;

/** Hidden from screen readers: show the same values as text beside it. */
export function RangeScale({ domain, highlightedRange, color, markers }: RangeScaleProps): ReactElement {
  const colors = useColors();
  const scalePercent = scaleLinear([domain.min, domain.max], [0, 100]).clamp(true);
  const rangeStyle = {
    left: `${scalePercent(highlightedRange.min)}%`,
    right: `${100 - scalePercent(highlightedRange.max)}%`,
    backgroundColor: applyOpacity(colors[color], 0.4),
  } as const;
  return (
    <View aria-hidden style={styles.scale}>
      <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]} />
      <View style={[styles.track, rangeStyle]} />
      {markers.map((marker) => (
        <View
          key={marker.color}
          style={[
            styles.marker,
            {
              left: `${scalePercent(marker.value)}%`,
              backgroundColor: colors[marker.color],
              borderColor: colors.surface,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { height: MARKER_SIZE },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: (MARKER_SIZE - TRACK_HEIGHT) / 2,
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.pill,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
});
