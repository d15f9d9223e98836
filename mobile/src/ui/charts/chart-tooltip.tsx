import { clamp } from 'es-toolkit/math';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../text';
import { RADIUS } from '../theme';
import { useColors } from '../theme-context';
import type { TooltipContent } from './chart-types';
import { MAX_AXIS_FONT_SCALE } from './use-chart-layout';

interface ChartTooltipProps extends TooltipContent {
  anchorX: number;
  frameWidth: number;
}

/** Sits above the plot, where the finger does not cover it. */
export function ChartTooltip({
  title,
  value,
  details = [],
  anchorX,
  frameWidth,
}: ChartTooltipProps): ReactElement {
  const backgroundColor = useColors().text;
  const [width, setWidth] = useState(0);
  const translateX = clamp(anchorX - width / 2, 0, frameWidth - width);
  const textProps = { color: 'background', maxFontSizeMultiplier: MAX_AXIS_FONT_SCALE } as const;
  return (
    <View aria-hidden style={styles.anchor}>
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.tooltip, { backgroundColor, opacity: width > 0 ? 1 : 0, transform: [{ translateX }] }]}
      >
        <View style={styles.heading}>
          <Text weight="bold" isTabular {...textProps}>
            {value}
          </Text>
          <Text variant="caption" weight="semibold" {...textProps}>
            {title}
          </Text>
        </View>
        {details.map((detail) => (
          <Text key={detail} variant="caption" weight="regular" numberOfLines={1} {...textProps}>
            {detail}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '100%',
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  tooltip: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingTop: 5,
    paddingBottom: 7,
    borderRadius: RADIUS.control - 3,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 10,
  },
});
