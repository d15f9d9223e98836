import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon, type IconStyle } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, SPACING } from './theme';
import { useColors } from './theme-context';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.card, { backgroundColor: useColors().surface }, style]} />;
}

interface CardHeaderProps {
  title: string;
  iconStyle?: IconStyle;
  trailing?: ReactNode;
}

export function CardHeader({ title, iconStyle, trailing }: CardHeaderProps): ReactElement {
  return (
    <Row gap="sm">
      {iconStyle && <Icon {...iconStyle} size={18} />}
      <Text role="heading" weight="semibold" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.sm },
  title: { flex: 1 },
});
