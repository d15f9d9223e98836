import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Row } from '../layout';
import { Text } from '../text';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../theme';
import { useColors } from '../theme-context';
import { LINE_STYLES } from './chart-marks';
import { PARTIAL_OPACITY, type LegendItem } from './chart-types';

function LegendMark({ color, mark = 'dot' }: Omit<LegendItem, 'label'>): ReactElement {
  const colorValue = useColors()[color];
  switch (mark) {
    case 'dot':
      return <View style={[styles.dot, { backgroundColor: colorValue }]} />;
    case 'lightDot':
      return <View style={[styles.dot, { backgroundColor: colorValue, opacity: PARTIAL_OPACITY }]} />;
    case 'ring':
      return <View style={[styles.ring, { borderColor: colorValue }]} />;
    default:
      return (
        <Svg width={18} height={8}>
          <Line x1={1.25} x2={17} y1={4} y2={4} stroke={colorValue} {...LINE_STYLES[mark]} />
        </Svg>
      );
  }
}

export function ChartLegend({ items }: { items: readonly LegendItem[] }): ReactElement {
  return (
    <Row canWrap style={styles.legend}>
      {items.map(({ label, ...markProps }) => (
        <Row key={label} style={styles.item}>
          <LegendMark {...markProps} />
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: 10, rowGap: SPACING.xs },
  item: { gap: 5, maxWidth: '100%' },
  dot: { width: 8, height: 8, borderRadius: 4 },
  ring: { width: 7, height: 7, borderRadius: 4, borderWidth: 1.2 },
});
