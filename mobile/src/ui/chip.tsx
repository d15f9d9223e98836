import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, SPACING } from './theme';
import { useColors } from './theme-context';
import { TONES, type Tone } from './tones';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
  tone?: Tone;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isDisabled?: boolean;
}

export function Chip({
  label,
  accessibilityLabel,
  onPress,
  tone = 'surface',
  icon,
  trailingIcon,
  isDisabled,
}: ChipProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = TONES[isDisabled ? 'disabled' : tone];
  const iconColor = foreground === 'text' ? 'textSecondary' : foreground;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} disabled={isDisabled} style={styles.target}>
      <Row style={[styles.chip, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} color={iconColor} size={15} />}
        <Text variant="label" weight="semibold" color={foreground}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={iconColor} size={15} />}
      </Row>
    </Touchable>
  );
}

/** Wraps chips onto further lines. Their touch areas provide the vertical spacing. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row canWrap style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    minHeight: 36,
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  row: { columnGap: SPACING.sm, marginVertical: -SPACING.xs },
});
