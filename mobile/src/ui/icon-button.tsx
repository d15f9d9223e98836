import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { MIN_TOUCH_SIZE, RADIUS, type ColorName } from './theme';
import { useColors } from './theme-context';
import { TONES, type Tone } from './tones';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** `plain` draws no circle. */
  tone?: Tone | 'plain';
  color?: ColorName;
  /** The circle's diameter. The touch area is always at least 44 points. */
  size?: number;
  /** `tile` has the height and corners of a compact `Button`. */
  shape?: 'circle' | 'tile';
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'surface',
  color,
  size = 42,
  shape = 'circle',
  isFilled,
  isDisabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const colorPair = tone === 'plain' ? undefined : TONES[tone];
  const backgroundColor = colorPair && colors[colorPair.background];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View
        style={[
          styles.circle,
          { width: size, height: size, backgroundColor },
          shape === 'tile' && styles.tile,
        ]}
      >
        <Icon icon={icon} color={color ?? colorPair?.foreground ?? 'text'} isFilled={isFilled} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  tile: { width: 54, height: 46, borderRadius: RADIUS.control },
  disabled: { opacity: 0.3 },
});
