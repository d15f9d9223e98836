import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { useColors } from '../theme-context';
import { getBarWidth } from './bar-layout';
import { EdgeLabel } from './chart-axes';
import type { ChartLayout } from './chart-types';

interface BarBreakProps {
  layout: ChartLayout;
  slotIndex: number;
  edge: 'top' | 'bottom';
  label: string;
}

const GAP_DISTANCE_FROM_EDGE = 17;

/** Cuts a bar that exceeds the axis, and states its value beside it. */
export function BarBreak({ layout, slotIndex, edge, label }: BarBreakProps): ReactElement {
  const backgroundColor = useColors().surface;
  const width = getBarWidth(layout) + 2;
  const centerX = layout.scaleX(slotIndex + 0.5);
  const labelOffset = width / 2 + SPACING.xs;
  const labelPosition =
    centerX < layout.width / 2
      ? { left: centerX + labelOffset }
      : { right: layout.width - centerX + labelOffset };
  return (
    <View style={[styles.plot, { width: layout.width }]}>
      <View
        style={[
          styles.gap,
          { left: centerX - width / 2, [edge]: GAP_DISTANCE_FROM_EDGE, width, backgroundColor },
        ]}
      />
      <EdgeLabel text={label} style={{ ...labelPosition, [edge]: 0 }} />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', top: 0, bottom: 0 },
  gap: { position: 'absolute', height: 3, transform: [{ rotate: '-15deg' }] },
});
