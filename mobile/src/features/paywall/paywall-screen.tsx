import type { ReactElement } from 'react';
import { useHasPlus } from '../../hooks/use-account';
import { PlusConfirmation } from './plus-confirmation';
import { PlusOffer } from './plus-offer';

/** Follows the entitlement, so it also confirms a purchase that completes in the background. */
export function PaywallScreen(): ReactElement {
  return useHasPlus() ? <PlusConfirmation /> : <PlusOffer />;
}
