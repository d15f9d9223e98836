import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from './theme';
import { useColors } from './theme-context';
import { useAnimatedNumber } from './use-animated-number';

const VIEW_WIDTH = 240;
const VIEW_HEIGHT = 168;
const CENTER = VIEW_WIDTH / 2;
const START_DEGREES = 160;
const SWEEP_DEGREES = 220;
const ARC_GAP = 4;

function formatArcPoint(radius: number, degrees: number): string {
  const radians = (degrees * Math.PI) / 180;
  return `${CENTER + radius * Math.cos(radians)} ${CENTER + radius * Math.sin(radians)}`;
}

interface ArcProps {
  radius: number;
  thickness: number;
  fraction: number;
  color: ColorName;
}

function Arc({ radius, thickness, fraction, color }: ArcProps): ReactElement | null {
  const colors = useColors();
  const sweepDegrees = useAnimatedNumber(fraction) * SWEEP_DEGREES;
  if (sweepDegrees <= 0) return null;
  const start = formatArcPoint(radius, START_DEGREES);
  const end = formatArcPoint(radius, START_DEGREES + sweepDegrees);
  const largeArcFlag = sweepDegrees > 180 ? 1 : 0;
  return (
    <Path
      d={`M ${start} A ${radius} ${radius} 0 ${largeArcFlag} 1 ${end}`}
      stroke={colors[color]}
      strokeWidth={thickness}
      strokeLinecap="round"
      fill="none"
    />
  );
}

interface GaugeProps extends PropsWithChildren {
  intakeKcal: number;
  restingKcal: number;
  activeKcal: number;
  /** The value at the end of both arcs, unless intake or expenditure exceeds it. */
  fullScaleKcal: number;
  width?: number;
  thickness?: number;
  trackColor?: ColorName;
}

/** Expenditure (outer) and intake (inner) on one scale, so the distance between their ends is the balance. */
export function Gauge({
  intakeKcal,
  restingKcal,
  activeKcal,
  fullScaleKcal,
  width = 236,
  thickness = 14,
  trackColor = 'surfaceMuted',
  children,
}: GaugeProps): ReactElement {
  const expenditureKcal = restingKcal + activeKcal;
  const scaleKcal = Math.max(fullScaleKcal, intakeKcal, expenditureKcal);
  const outerArc = { thickness, radius: CENTER - thickness / 2 };
  const innerArc = { thickness, radius: outerArc.radius - thickness - ARC_GAP };
  return (
    <View style={styles.gauge}>
      <View aria-hidden>
        <Svg
          width={width}
          height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
          viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
        >
          <Arc {...outerArc} fraction={1} color={trackColor} />
          <Arc {...innerArc} fraction={1} color={trackColor} />
          <Arc
            {...outerArc}
            fraction={expenditureKcal / scaleKcal}
            color={activeKcal > 0 ? 'activeEnergy' : 'expenditure'}
          />
          <Arc {...outerArc} fraction={restingKcal / scaleKcal} color="expenditure" />
          <Arc {...innerArc} fraction={intakeKcal / scaleKcal} color="intake" />
        </Svg>
      </View>
      <View style={styles.center}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignSelf: 'center' },
  center: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: '27%',
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
