import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconTile, type IconStyle } from './icon';
import { Text } from './text';
import { RADIUS, SPACING } from './theme';
import { useColors } from './theme-context';
import { Touchable } from './touchable';

interface OptionTileProps {
  label: string;
  iconStyle: IconStyle;
  isSelected: boolean;
  onPress: () => void;
}

/** One of two or three mutually exclusive choices that share a row. */
export function OptionTile({ label, iconStyle, isSelected, onPress }: OptionTileProps): ReactElement {
  const { primary, surface } = useColors();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: surface, borderColor: isSelected ? primary : surface }]}
    >
      <IconTile {...iconStyle} size={52} />
      <Text weight="semibold" align="center">
        {label}
      </Text>
      {isSelected && (
        <View style={styles.checkMark}>
          <Icon icon={CircleCheck} color="primary" size={22} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
  },
  checkMark: { position: 'absolute', top: SPACING.md, right: SPACING.md },
});
