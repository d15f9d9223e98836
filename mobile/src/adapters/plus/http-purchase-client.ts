import { purchaseResponseSchema } from '@calorie-balance/contracts/purchases';
import { API_PATHS } from '@calorie-balance/contracts/routes';
import type { PurchaseClient } from '../../services/purchase-client';
import type { ApiClient } from '../api-client';

export function createHttpPurchaseClient({ sendRequest }: ApiClient): PurchaseClient {
  return {
    recordPurchase: (receipt) =>
      sendRequest({ path: API_PATHS.purchases, body: receipt, responseSchema: purchaseResponseSchema }),
  };
}
