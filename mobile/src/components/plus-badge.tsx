import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/badge';
import { Row } from '../ui/layout';

/** For the `value` of a `ListRow`. The `Row` keeps it from stretching below the title at large text sizes. */
export function PlusBadge({ hasLock = false }: { hasLock?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <Badge icon={hasLock ? Lock : undefined} label={t('common.plus')} tone="plus" />
    </Row>
  );
}
