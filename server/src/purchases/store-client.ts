import type { PurchaseRequest } from '@calorie-balance/contracts/purchases';
import type { Purchase, StoreEnvironment } from './purchase';

export type VerificationResult = { status: 'verified'; purchase: Purchase } | { status: 'pending' };

/** Every method rejects with an `ApiError`: `invalid_purchase`, `unauthorized` or `store_unavailable`. */
interface StoreClient<Notification> {
  verifyPurchase: (request: PurchaseRequest) => Promise<VerificationResult>;
  /** Authenticates a notification. Returns null if it changes no purchase, as for a test notification. */
  verifyNotification: (notification: Notification) => Promise<Purchase | null>;
}

export type AppStoreClient = StoreClient<{ signedPayload: string; environment: StoreEnvironment }>;

interface GooglePlayNotification {
  idToken: string;
  dataBase64: string;
  /** Reads the ledger, for the refund of a purchase that Google Play no longer returns. */
  findRecordedPurchase: (purchaseToken: string) => Promise<Purchase | null>;
}

export interface GooglePlayClient extends StoreClient<GooglePlayNotification> {
  acknowledgePurchase: (purchase: Purchase) => Promise<void>;
}
