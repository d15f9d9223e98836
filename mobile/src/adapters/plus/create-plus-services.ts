import type { BaseServices } from '../../services/base-services';
import type { PlusServices } from '../../services/plus-services';
import type { ApiClient } from '../api-client';
import { CONTACT_EMAIL } from '../build-settings';
import { createExpoIapBilling } from './expo-iap-billing';
import { createGoogleMobileAds } from './google-mobile-ads';
import { createHttpPurchaseClient } from './http-purchase-client';

export function createPlusServices(base: BaseServices, apiClient: ApiClient): PlusServices {
  return {
    ads: createGoogleMobileAds(),
    billing: createExpoIapBilling(),
    contactEmail: CONTACT_EMAIL,
    purchaseClient: createHttpPurchaseClient(apiClient),
  };
}
