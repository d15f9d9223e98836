import {
  POINTS_BY_PRODUCT_ID,
  SUBSCRIPTION_PRODUCT_IDS,
  type Store,
} from '@calorie-balance/contracts/purchases';

export type StoreEnvironment = 'production' | 'sandbox';

export interface RenewalState {
  willRenew: boolean;
  graceEndsAt: number | null;
  observedAt: number;
}

/** The state of one transaction, as verified with its store. Times are epoch milliseconds. */
export interface Purchase {
  store: Store;
  environment: StoreEnvironment;
  /** The App Store transaction ID, or the Google Play purchase token. */
  transactionId: string;
  /** Store identifiers of the buyer. Purchases that share any of them belong to one account. */
  ownerIds: string[];
  productId: string;
  /** Points bought, less those refunded. 0 for a subscription. */
  points: number;
  purchasedAt: number;
  /** Null for a point pack. */
  expiresAt: number | null;
  revokedAt: number | null;
  isTrial: boolean;
  /** When the store signed or returned this state. */
  observedAt: number;
  /** Null if unknown: the App Store sends it in notifications only. */
  renewal: RenewalState | null;
  /** Google Play refunds a purchase that is not acknowledged within three days. */
  needsAcknowledgement: boolean;
}

export function isSubscriptionProduct(productId: string): boolean {
  return Object.values<string>(SUBSCRIPTION_PRODUCT_IDS).includes(productId);
}

export function isKnownProduct(productId: string): boolean {
  return isSubscriptionProduct(productId) || Object.hasOwn(POINTS_BY_PRODUCT_ID, productId);
}

function selectLatest<State extends { observedAt: number }>(stored: State | null, incoming: State): State {
  return stored && stored.observedAt > incoming.observedAt ? stored : incoming;
}

/** Combines two states of one transaction. The result does not depend on the order of their arrival. */
export function mergePurchaseStates(stored: Purchase, incoming: Purchase): Purchase {
  const latest = selectLatest(stored, incoming);
  return {
    ...latest,
    ownerIds: [...new Set([...stored.ownerIds, ...incoming.ownerIds])],
    renewal: incoming.renewal ? selectLatest(stored.renewal, incoming.renewal) : stored.renewal,
    // Only the App Store reverses refunds.
    points: latest.store === 'appStore' ? latest.points : Math.min(stored.points, incoming.points),
  };
}
