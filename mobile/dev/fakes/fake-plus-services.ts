import type { PlusServices } from '../../src/services/plus-services';
import { createFakeAds, type FakeAds } from './fake-ads';
import type { FakeBaseServices } from './fake-base-services';
import { createFakeBilling, type FakeBilling } from './fake-billing';
import { createFakePurchaseClient, type FakePurchaseClient } from './fake-purchase-client';
import { createFakeStoreAccount } from './fake-store-account';

export interface FakePlusServices extends PlusServices {
  ads: FakeAds;
  billing: FakeBilling;
  purchaseClient: FakePurchaseClient;
}

export function createFakePlusServices(base: FakeBaseServices): FakePlusServices {
  return {
    ads: createFakeAds(),
    billing: createFakeBilling(base, createFakeStoreAccount()),
    contactEmail: 'support@example.com',
    purchaseClient: createFakePurchaseClient(base),
  };
}
