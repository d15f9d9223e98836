import Barcode from 'lucide-react-native/icons/barcode';
import type { ReactElement } from 'react';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';

export function BarcodeNumber({ barcode }: { barcode: string }): ReactElement {
  return (
    <Row gap="sm" justify="center">
      <Icon icon={Barcode} color="textSecondary" size={16} />
      <Text variant="label" color="textSecondary" isTabular>
        {barcode}
      </Text>
    </Row>
  );
}
