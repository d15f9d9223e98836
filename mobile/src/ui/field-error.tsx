import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

export function FieldError({ message, isCentered }: { message: string; isCentered?: boolean }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Row role="alert" justify={isCentered ? 'center' : 'flex-start'} style={styles.row}>
      <Icon icon={CircleAlert} color="danger" size={15} />
      <Text variant="label" color="danger">
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 6, paddingHorizontal: 6 } });
