import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { SPACING } from './theme';
import { useColors } from './theme-context';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-is-large-text';

interface OptionCardProps {
  title: string;
  subtitle: string;
  badge?: ReactNode;
  value: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

/** One of a few large, mutually exclusive choices. */
export function OptionCard({
  title,
  subtitle,
  badge,
  value,
  isSelected,
  onPress,
}: OptionCardProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: isSelected ? colors.primary : colors.surface },
      ]}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'primary' : 'textSecondary'}
        size={22}
      />
      <Column flex={1}>
        <Row gap="sm" canWrap>
          <Text weight="semibold">{title}</Text>
          {badge}
        </Row>
        <Text variant="label" weight="regular" color="textSecondary">
          {subtitle}
        </Text>
        {isLargeText && value}
      </Column>
      {!isLargeText && value}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: 18,
    borderWidth: 1.5,
  },
});
