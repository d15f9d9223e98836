import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../ui/layout';
import type { ColorName } from '../../ui/theme';
import { useColors } from '../../ui/theme-context';
import { ValueText } from '../../ui/value-text';

interface SignedCellProps {
  value: number | null;
  /** The magnitude that fills one half of the bar. */
  maxMagnitude: number;
  formatValue: (value: number) => string;
  unit: string;
  color: ColorName;
}

/** A number above a bar that extends left or right from the center. */
export function SignedCell({ value, maxMagnitude, formatValue, unit, color }: SignedCellProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const fraction = (value ?? 0) / maxMagnitude;
  const barPosition = {
    left: `${50 + 50 * Math.min(0, fraction)}%`,
    width: `${50 * Math.abs(fraction)}%`,
  } as const;
  const valuePart = value === null ? { value: t('common.noValue') } : { value: formatValue(value), unit };
  return (
    <Column flex={1} gap="xs">
      <ValueText variant="label" align="center" isTabular {...valuePart} />
      <View style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
        <View style={[styles.bar, barPosition, { backgroundColor: colors[color] }]} />
        <View style={[styles.zeroLine, { backgroundColor: colors.textSecondary }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 3 },
  zeroLine: { position: 'absolute', left: '50%', top: -2, bottom: -2, width: 1, marginLeft: -0.5 },
});
