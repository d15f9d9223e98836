import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsSharedImage } from '../../components/sharing/shared-image-context';
import { TextButton } from '../../ui/button';
import { Column, Row, Separator } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

interface CardStateProps {
  message: string;
  action: { label: string; onPress: () => void };
}

/** Replaces a chart that has no data. */
export function EmptyChart({ message, action }: CardStateProps): ReactElement {
  const isSharedImage = useIsSharedImage();
  return (
    <Column gap="lg" style={styles.state}>
      <Separator />
      <Column gap="xs" align="center">
        <Text color="textSecondary" align="center">
          {message}
        </Text>
        {!isSharedImage && <TextButton {...action} isInline />}
      </Column>
      <Separator />
    </Column>
  );
}

/** Says below estimated or manual values that the health store's values are not read. */
export function DenialNote({ message, action }: CardStateProps): ReactElement | null {
  if (useIsSharedImage()) return null;
  return (
    <Row canWrap gap="sm" justify="space-between" style={styles.state}>
      <Text variant="label" weight="regular" color="textSecondary">
        {message}
      </Text>
      <TextButton {...action} isInline />
    </Row>
  );
}

const styles = StyleSheet.create({ state: { marginTop: SPACING.xs } });
