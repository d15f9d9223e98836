import { SUBSCRIPTION_PRODUCT_IDS } from '@calorie-balance/contracts/purchases';
import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gauge from 'lucide-react-native/icons/gauge';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanStatus } from '../../domain/entitlement';
import { useAccount, useHasPlus, usePlanStatus } from '../../hooks/use-account';
import { useRefreshAccount } from '../../hooks/use-account-refresh';
import { useServices } from '../../hooks/use-services';
import { Button } from '../../ui/button';
import type { IconStyle } from '../../ui/icon';
import { StateCard } from '../../ui/state-card';
import { useShowToast } from '../../ui/toast';
import { usePlanStatusText } from './use-plan-status-text';

const ICON_STYLES: Record<PlanStatus['kind'], IconStyle> = {
  free: { icon: Gauge, color: 'primary' },
  lapsed: { icon: Gauge, color: 'primary' },
  trial: { icon: BadgeCheck, color: 'plus' },
  renewing: { icon: BadgeCheck, color: 'plus' },
  trialEnding: { icon: CalendarClock, color: 'plus' },
  ending: { icon: CalendarClock, color: 'plus' },
  renewalDue: { icon: RefreshCw, color: 'plus' },
  gracePeriod: { icon: CreditCard, color: 'danger' },
};

function ManageButton({ productId }: { productId: string }): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const refreshAccount = useRefreshAccount();
  const showToast = useShowToast();

  function openManagement(): void {
    // iOS can show its subscription settings inside the app, and then no foreground event follows.
    billing
      .openSubscriptionManagement(productId)
      .then(refreshAccount)
      .catch(() => showToast({ message: t('plus.plan.manageFailed'), isError: true }));
  }

  return <Button isCompact tone="neutral" label={t('plus.plan.manage')} onPress={openManagement} />;
}

export function SubscriptionCard(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const productId = useAccount().entitlement?.productId ?? null;
  const hasPlus = useHasPlus();
  const { kind } = usePlanStatus();
  const statusText = usePlanStatusText();
  const planName = t(`plus.plan.names.${kind}`);
  const period = productId === SUBSCRIPTION_PRODUCT_IDS.yearly ? 'yearly' : 'monthly';
  const title = hasPlus ? planName + t('common.separator') + t(`plus.periods.${period}`) : planName;
  return (
    <StateCard {...ICON_STYLES[kind]} title={title} message={statusText}>
      {!hasPlus && kind !== 'renewalDue' && (
        <Button isCompact tone="plus" label={t('plus.plan.seePlus')} onPress={() => navigate('Paywall')} />
      )}
      {/* Also after a lapse: the store may still be retrying a failed payment. */}
      {productId !== null && <ManageButton productId={productId} />}
    </StateCard>
  );
}
