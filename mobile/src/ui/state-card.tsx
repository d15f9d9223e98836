import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './card';
import { IconTile, type IconStyle } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { SPACING } from './theme';
import { useIsLargeText } from './use-is-large-text';

/** `children` are the buttons for the next step. */
interface StateProps extends PropsWithChildren, IconStyle {
  title: string;
  message: string;
}

/** A card that says what happened, such as being offline or reaching a limit. */
export function StateCard({ icon, color, title, message, children }: StateProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <Row gap="md" align="flex-start">
        {!isLargeText && <IconTile icon={icon} color={color} size={42} />}
        <Column flex={1}>
          <Text role="heading" weight="semibold">
            {title}
          </Text>
          <Text variant="label" weight="regular" color="textSecondary">
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

/** A centered message for an empty screen or a confirmation. */
export function CenteredState({ icon, color, title, message, children }: StateProps): ReactElement {
  return (
    <Column gap="lg">
      <Column gap="xs" align="center" style={styles.centered}>
        <IconTile icon={icon} color={color} size={52} />
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {children && <Column gap="sm">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  centered: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.sm },
  title: { marginTop: SPACING.sm },
});
