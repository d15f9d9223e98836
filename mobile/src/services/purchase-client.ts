import type { PurchaseRequest, PurchaseResponse } from '@calorie-balance/contracts/purchases';
import type { ServerResult } from './server-result';

export interface PurchaseClient {
  /** Idempotent: the server credits a transaction once, however often it is sent. */
  recordPurchase: (receipt: PurchaseRequest) => Promise<ServerResult<PurchaseResponse>>;
}
