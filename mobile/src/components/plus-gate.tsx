import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPlus } from '../hooks/use-account';
import { ListGroup, ListRow } from '../ui/list';
import { PlusBadge } from './plus-badge';

interface PlusGateProps {
  title: string;
  children: ReactElement;
}

/** Renders `children` with Plus, and otherwise a lock that opens the Paywall. */
export function PlusGate({ title, children }: PlusGateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPlus = useHasPlus();
  if (hasPlus) return children;
  return (
    <ListGroup>
      <ListRow
        title={title}
        iconStyle={{ icon: Lock, color: 'plus' }}
        value={<PlusBadge />}
        accessibilityHint={t('analysis.lockHint')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </ListGroup>
  );
}
