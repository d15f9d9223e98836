import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPlus } from '../hooks/use-account';
import { Badge } from '../ui/badge';
import { ListGroup, ListRow } from '../ui/list';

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
        value={<Badge label={t('common.plus')} tone="plus" />}
        accessibilityHint={t('analysis.lockHint')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </ListGroup>
  );
}
