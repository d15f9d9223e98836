import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetScreen } from '../../components/stack-screen';
import type { BillingPeriod } from '../../domain/store-products';
import { usePlanStatus } from '../../hooks/use-account';
import { Badge } from '../../ui/badge';
import { StateCard } from '../../ui/state-card';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useIsNarrowScreen } from '../../ui/use-is-narrow-screen';
import { useIsShortScreen } from '../../ui/use-is-short-screen';
import { BenefitList } from './benefit-list';
import { CatalogPlaceholder } from './catalog-placeholder';
import { OutlookIllustration } from './outlook-illustration';
import { PeriodOptions } from './period-options';
import { StoreLinks } from './store-links';
import { SubscribeButton } from './subscribe-button';
import { useCheckout } from './use-checkout';
import { usePlanStatusText } from './use-plan-status-text';
import { useStoreCatalog } from './use-store-catalog';

function OfferIntroduction(): ReactElement | null {
  const { t } = useTranslation();
  const { kind } = usePlanStatus();
  const statusText = usePlanStatusText();
  const isNarrowScreen = useIsNarrowScreen();
  const isShortScreen = useIsShortScreen();
  // In a small window the illustration would push the prices out of view.
  const isSmallWindow = isNarrowScreen || isShortScreen;
  if (kind === 'lapsed')
    return (
      <StateCard
        icon={RotateCcwClock}
        color="plus"
        title={t('plus.paywall.lapsedTitle')}
        message={statusText}
      />
    );
  return isSmallWindow ? null : <OutlookIllustration />;
}

export function PlusOffer(): ReactElement {
  const { t } = useTranslation();
  const { catalog, reloadCatalog } = useStoreCatalog();
  const checkout = useCheckout();
  const isLargeText = useIsLargeText();
  const [period, setPeriod] = useState<BillingPeriod>('yearly');

  const footer = (catalog.status === 'available' || !isLargeText) && (
    <>
      {catalog.status === 'available' && (
        <SubscribeButton period={period} subscription={catalog.subscriptions[period]} checkout={checkout} />
      )}
      {!isLargeText && <StoreLinks checkout={checkout} />}
    </>
  );

  return (
    <SheetScreen title={<Badge tone="plus" label={t('common.plus')} />} footer={footer}>
      <Text role="heading" variant="largeTitle" align="center">
        {t('plus.paywall.title')}
      </Text>
      <OfferIntroduction />
      {!isLargeText && <BenefitList />}
      {catalog.status === 'available' ? (
        <PeriodOptions subscriptions={catalog.subscriptions} selectedPeriod={period} onSelect={setPeriod} />
      ) : (
        <CatalogPlaceholder status={catalog.status} onRetry={reloadCatalog} />
      )}
      {/* With large text the benefits would push the prices, or the store's problem, out of view. */}
      {isLargeText && <BenefitList />}
      {isLargeText && <StoreLinks checkout={checkout} />}
      {checkout.problemSheet}
    </SheetScreen>
  );
}
