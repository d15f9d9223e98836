import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING, type ColorName } from './theme';
import { useColors } from './theme-context';
import { TONES, type Tone } from './tones';
import { Touchable } from './touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  tone?: Tone;
  icon?: LucideIcon;
  /** A lower button for use inside cards. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  tone = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = TONES[isDisabled ? 'disabled' : tone];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[background] }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon icon={icon} color={foreground} />
      )}
      <Text
        variant={isCompact ? 'body' : 'title'}
        weight="semibold"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface TextButtonProps extends Pick<ButtonProps, 'label' | 'onPress'> {
  color?: ColorName;
  /** A small link whose touch area extends past its line without adding height. */
  isInline?: boolean;
}

export function TextButton({ label, onPress, color = 'primary', isInline }: TextButtonProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={[styles.textButton, isInline && styles.inline]}>
      <Text
        variant={isInline ? 'label' : 'body'}
        weight="semibold"
        color={color}
        align={isInline ? undefined : 'center'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control + 2,
  },
  compact: { minHeight: 46, borderRadius: RADIUS.control },
  textButton: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  inline: { marginVertical: -SPACING.md, paddingVertical: SPACING.md },
});
