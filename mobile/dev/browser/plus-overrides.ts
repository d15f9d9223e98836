import { createHttpPurchaseClient } from '../../src/adapters/plus/http-purchase-client';
import type { PlusServices } from '../../src/services/plus-services';
import { addSampleBanner } from '../sample-banner';
import type { OverrideContext } from './override-context';
import { createPersistentBilling } from './persistent-billing';

export function createPlusOverrides({ fakes, apiClient }: OverrideContext): Partial<PlusServices> {
  return {
    ads: addSampleBanner(fakes.ads),
    ...(apiClient && {
      billing: createPersistentBilling(fakes),
      purchaseClient: createHttpPurchaseClient(apiClient),
    }),
  };
}
