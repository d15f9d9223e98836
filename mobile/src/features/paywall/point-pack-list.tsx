import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Chip } from '../../ui/chip';
import { ListGroup, ListRow } from '../../ui/list';
import { useColors } from '../../ui/theme-context';
import { CatalogPlaceholder } from './catalog-placeholder';
import type { Checkout } from './use-checkout';
import { useStoreCatalog } from './use-store-catalog';

export function PointPackList({ checkout }: { checkout: Checkout }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { catalog, reloadCatalog } = useStoreCatalog();
  if (catalog.status !== 'available')
    return <CatalogPlaceholder status={catalog.status} onRetry={reloadCatalog} />;
  if (catalog.pointPacks.length === 0)
    return <CatalogPlaceholder status="unavailable" onRetry={reloadCatalog} />;

  const { operation, startOperation } = checkout;
  return (
    <ListGroup>
      {catalog.pointPacks.map(({ productId, pointCount, displayPrice }) => (
        <ListRow
          key={productId}
          iconStyle={{ icon: Coins, color: 'fat' }}
          title={t('plus.points.amount', { count: pointCount, amount: pointCount })}
          control={
            operation?.kind === 'purchase' && operation.productId === productId ? (
              <ActivityIndicator aria-label={t('plus.points.buying')} color={colors.primary} />
            ) : (
              <Chip
                tone="secondary"
                label={displayPrice}
                accessibilityLabel={t('plus.points.buyLabel', { pointCount, price: displayPrice })}
                isDisabled={operation !== null}
                onPress={() => startOperation({ kind: 'purchase', productId })}
              />
            )
          }
        />
      ))}
    </ListGroup>
  );
}
