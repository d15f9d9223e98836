import { POINTS_BY_PRODUCT_ID } from '@calorie-balance/contracts/purchases';
import type { PurchaseClient } from '../../src/services/purchase-client';
import type { ServerFailure } from '../../src/services/server-result';
import type { FakeServerDependencies } from './fake-account';
import type { FakePurchase } from './fake-store-account';

export interface FakePurchaseClient extends PurchaseClient {
  /** Makes every request fail until it is called with null. */
  setFailure: (failure: ServerFailure | null) => void;
}

/** Credits each transaction of the fake store to `account` once, as the server's ledger does. */
export function createFakePurchaseClient({
  account,
  installationStore,
  network,
}: FakeServerDependencies): FakePurchaseClient {
  const recordedTransactionIds = new Set<string>();
  let failure: ServerFailure | null = null;

  function creditPurchase({ transactionId, productId, expiresAt, isTrial }: FakePurchase): void {
    if (recordedTransactionIds.has(transactionId)) return;
    recordedTransactionIds.add(transactionId);
    const pointCount = POINTS_BY_PRODUCT_ID[productId];
    const plan = isTrial ? 'trial' : 'plus';
    if (pointCount) account.addPoints(pointCount);
    else account.updateEntitlement({ plan, productId, expiresAt, willRenew: true, hasUsedTrial: true });
  }

  return {
    async recordPurchase({ purchaseToken }) {
      if (!network.isOnline()) return { status: 'failed', reason: 'offline' };
      if (failure) return { status: 'failed', ...failure };
      if ((await installationStore.readToken()) === null)
        await installationStore.writeToken('fake-installation-token');
      creditPurchase(JSON.parse(purchaseToken));
      return { status: 'succeeded', value: { status: 'recorded', ...account.getStatus() } };
    },
    setFailure(newFailure) {
      failure = newFailure;
    },
  };
}
