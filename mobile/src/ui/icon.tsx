import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, type ColorName } from './theme';
import { useColors } from './theme-context';

export interface IconStyle {
  icon: LucideIcon;
  color: ColorName;
}

interface IconProps extends IconStyle {
  size?: number;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, color, size = 20, isFilled = false }: IconProps): ReactElement {
  const colorValue = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph color={colorValue} fill={isFilled ? colorValue : 'none'} size={size} />
    </View>
  );
}

/** An icon on a rounded square of its own tint. */
export function IconTile({ icon, color, size = 38 }: IconProps): ReactElement {
  const backgroundColor = applyOpacity(useColors()[color], 0.14);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.31, backgroundColor }]}>
      <Icon icon={icon} color={color} size={Math.round(size * 0.53)} />
    </View>
  );
}

export function Dot({ color, size = 8 }: { color: ColorName; size?: number }): ReactElement {
  return (
    <View
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: useColors()[color] }}
    />
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
