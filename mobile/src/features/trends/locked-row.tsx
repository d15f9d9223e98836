import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PlusBadge } from '../../components/plus-badge';
import type { IconStyle } from '../../ui/icon';
import { ListRow } from '../../ui/list';

interface LockedRowProps {
  title: string;
  iconStyle: IconStyle;
  /** Called before the Paywall opens. */
  onPress: () => void;
}

/** A menu row for a Plus feature on the free plan. */
export function LockedRow({ onPress, ...rowProps }: LockedRowProps): ReactElement {
  const navigation = useNavigation();

  function openPaywall(): void {
    onPress();
    navigation.navigate('Paywall');
  }

  return <ListRow {...rowProps} value={<PlusBadge hasLock />} onPress={openPaywall} />;
}
