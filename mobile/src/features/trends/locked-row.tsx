import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import type { IconStyle } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list';

interface LockedRowProps {
  title: string;
  iconStyle: IconStyle;
  /** Called before the Paywall opens. */
  onPress: () => void;
}

/** A menu row for a Plus feature on the free plan. */
export function LockedRow({ onPress, ...rowProps }: LockedRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openPaywall(): void {
    onPress();
    navigation.navigate('Paywall');
  }

  const badge = (
    <Row>
      <Badge icon={Lock} label={t('common.plus')} tone="plus" />
    </Row>
  );
  return <ListRow {...rowProps} value={badge} onPress={openPaywall} />;
}
