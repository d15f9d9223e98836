import type { Ads } from './ads';
import type { Billing } from './billing';
import type { PurchaseClient } from './purchase-client';

export interface PlusServices {
  ads: Ads;
  billing: Billing;
  /** The publisher's address. Only a development build lacks one. */
  contactEmail: string | undefined;
  purchaseClient: PurchaseClient;
}
