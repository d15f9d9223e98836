import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { PointPack } from '../../domain/store-products';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { ListGroup, ListRow } from '../../ui/list';
import { useColors } from '../../ui/theme-context';
import { CatalogPlaceholder } from './catalog-placeholder';
import type { Checkout } from './use-checkout';
import { useStoreCatalog } from './use-store-catalog';

function BuyButton({ pack, checkout }: { pack: PointPack; checkout: Checkout }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { productId, pointCount, displayPrice } = pack;
  const { operation, startOperation } = checkout;
  if (operation?.kind === 'purchase' && operation.productId === productId)
    return <ActivityIndicator aria-label={t('plus.points.buying')} color={colors.primary} />;
  return (
    <Chip
      tone="secondary"
      label={displayPrice}
      accessibilityLabel={t('plus.points.buyLabel', { pointCount, price: displayPrice })}
      isDisabled={operation !== null}
      onPress={() => startOperation({ kind: 'purchase', productId })}
    />
  );
}

export function PointPackList({ checkout }: { checkout: Checkout }): ReactElement {
  const { t } = useTranslation();
  const { catalog, reloadCatalog } = useStoreCatalog();
  if (catalog.status !== 'available')
    return <CatalogPlaceholder status={catalog.status} onRetry={reloadCatalog} />;
  if (catalog.pointPacks.length === 0)
    return <CatalogPlaceholder status="unavailable" onRetry={reloadCatalog} />;
  return (
    <ListGroup>
      {catalog.pointPacks.map((pack) => (
        <ListRow
          key={pack.productId}
          iconStyle={{ icon: Coins, color: 'fat' }}
          title={t('plus.points.amount', { count: pack.pointCount, amount: pack.pointCount })}
          value={
            <Row>
              <BuyButton pack={pack} checkout={checkout} />
            </Row>
          }
        />
      ))}
    </ListGroup>
  );
}
