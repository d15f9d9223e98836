import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Line } from 'react-native-svg';
import { Text } from '../text';
import { applyOpacity, RADIUS } from '../theme';
import { useColors } from '../theme-context';
import { useIsNarrowScreen } from '../use-is-narrow-screen';
import type { ChartLayout, XAxis } from './chart-types';
import { MAX_AXIS_FONT_SCALE } from './use-chart-layout';

const LABEL_HEIGHT = 18;
const X_LABEL_WIDTH = 72;
/** How far the box of an x label may reach into the card's padding. */
const MAX_X_LABEL_OVERHANG = 32;

interface AxisLabelProps {
  text: string;
  style: ViewStyle;
  maxFontScale?: number;
}

function AxisLabel({ text, style, maxFontScale = MAX_AXIS_FONT_SCALE }: AxisLabelProps): ReactElement {
  return (
    <View style={[styles.label, style]}>
      <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={maxFontScale}>
        {text}
      </Text>
    </View>
  );
}

/** States a value that lies outside the axis. `style` positions it in the plot. */
export function EdgeLabel({ text, style }: AxisLabelProps): ReactElement {
  return (
    <AxisLabel text={text} style={{ ...styles.edge, backgroundColor: useColors().surfaceMuted, ...style }} />
  );
}

interface TickProps {
  layout: ChartLayout;
  ticks: number[];
}

export function GridLines({ layout, ticks }: TickProps): ReactElement[] {
  const colors = useColors();
  return ticks.map((tick) => {
    const y = layout.scaleY(tick);
    const stroke = tick === 0 ? applyOpacity(colors.textSecondary, 0.4) : colors.separator;
    return <Line key={tick} x1={0} x2={layout.width} y1={y} y2={y} stroke={stroke} />;
  });
}

export function TickLabels({ layout, ticks, labels }: TickProps & { labels: string[] }): ReactElement[] {
  return ticks.map((tick, index) => (
    <AxisLabel
      key={tick}
      text={labels[index] ?? ''}
      style={{ right: 0, top: layout.scaleY(tick) - LABEL_HEIGHT / 2 }}
    />
  ));
}

export function XAxisLabels({
  layout,
  labels,
}: {
  layout: ChartLayout;
  labels: XAxis['labels'];
}): ReactElement {
  // On a narrow screen, enlarged weekday and meal labels would overlap.
  const maxFontScale = useIsNarrowScreen() ? 1 : MAX_AXIS_FONT_SCALE;
  return (
    <View style={styles.xAxis}>
      {labels.map(({ x, text }) => {
        const left = clamp(layout.scaleX(x) - X_LABEL_WIDTH / 2, -MAX_X_LABEL_OVERHANG, layout.width);
        return (
          <AxisLabel
            key={x}
            text={text}
            maxFontScale={maxFontScale}
            style={{ left, bottom: 0, width: X_LABEL_WIDTH }}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', height: LABEL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  edge: { paddingHorizontal: 6, borderRadius: RADIUS.badge },
  xAxis: { height: LABEL_HEIGHT + 2 },
});
