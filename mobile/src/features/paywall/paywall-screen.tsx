import type { ReactElement } from 'react';
import { useHasPlus, usePlanStatus } from '../../hooks/use-account';
import { PlanScreen } from './plan-screen';
import { PlusConfirmation } from './plus-confirmation';
import { PlusOffer } from './plus-offer';

/** Follows the entitlement, so it also confirms a purchase that completes in the background. */
export function PaywallScreen(): ReactElement {
  const hasPlus = useHasPlus();
  const { kind } = usePlanStatus();
  if (kind === 'renewalDue') return <PlanScreen />;
  return hasPlus ? <PlusConfirmation /> : <PlusOffer />;
}
