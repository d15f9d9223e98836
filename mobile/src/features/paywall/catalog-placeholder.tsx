import Globe from 'lucide-react-native/icons/globe';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Skeleton } from '../../ui/skeleton';
import { StateCard } from '../../ui/state-card';
import type { CatalogState } from './use-store-catalog';

const ICONS = { offline: WifiOff, unavailable: Store, outsideJapan: Globe };

function ProductSkeleton(): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <Skeleton width={22} height={22} />
        <Column flex={1} gap="sm">
          <Skeleton width="40%" height={14} />
          <Skeleton width="60%" height={10} />
        </Column>
        <Skeleton width={60} height={18} />
      </Row>
    </Card>
  );
}

interface CatalogPlaceholderProps {
  status: Exclude<CatalogState['status'], 'available'>;
  onRetry: () => void;
}

/** Shown instead of the products while they load, or when there are none to sell. */
export function CatalogPlaceholder({ status, onRetry }: CatalogPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  if (status === 'loading') {
    return (
      <Column accessible role="progressbar" aria-label={t('plus.store.loading')} gap="md">
        <ProductSkeleton />
        <ProductSkeleton />
      </Column>
    );
  }
  return (
    <StateCard
      icon={ICONS[status]}
      color="salt"
      title={t(`plus.store.${status}.title`)}
      message={t(`plus.store.${status}.message`)}
    >
      {status === 'unavailable' && (
        <Button isCompact tone="secondary" label={t('common.tryAgain')} onPress={onRetry} />
      )}
    </StateCard>
  );
}
