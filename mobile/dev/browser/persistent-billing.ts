import type { Billing } from '../../src/services/billing';
import { createFakeBilling } from '../fakes/fake-billing';
import type { FakeServices } from '../fakes/fake-services';
import { createFakeStoreAccount, type FakeStoreAccount } from '../fakes/fake-store-account';

const STORAGE_KEY = 'store-account';

/** The fake store with one account for each browser profile. */
export function createPersistentBilling(fakes: FakeServices): Billing {
  const storedJson = localStorage.getItem(STORAGE_KEY);
  const storeAccount: FakeStoreAccount =
    storedJson === null ? createFakeStoreAccount(crypto.randomUUID()) : JSON.parse(storedJson);
  return createFakeBilling(fakes, storeAccount, () =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(storeAccount)),
  );
}
