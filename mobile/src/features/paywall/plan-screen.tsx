import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetScreen } from '../../components/stack-screen';
import { useHasPlus } from '../../hooks/use-account';
import { SectionHeader } from '../../ui/list';
import { StateCard } from '../../ui/state-card';
import { PointPackList } from './point-pack-list';
import { StoreLinks } from './store-links';
import { SubscriptionCard } from './subscription-card';
import { UsageCards } from './usage-cards';
import { useCheckout } from './use-checkout';

export function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const hasPlus = useHasPlus();
  const checkout = useCheckout();
  return (
    <SheetScreen title={t('plus.plan.title')}>
      <SubscriptionCard />
      <UsageCards />
      <SectionHeader title={t('plus.points.buyTitle')} />
      {hasPlus ? (
        <PointPackList checkout={checkout} />
      ) : (
        <StateCard
          icon={Lock}
          color="plus"
          title={t('plus.points.locked.title')}
          message={t('plus.points.locked.message')}
        />
      )}
      <StoreLinks checkout={checkout} />
      {checkout.problemSheet}
    </SheetScreen>
  );
}
