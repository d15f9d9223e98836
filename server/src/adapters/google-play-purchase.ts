import { POINTS_BY_PRODUCT_ID } from '@calorie-balance/contracts/purchases';
import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { compact, maxBy } from 'es-toolkit';
import { isSubscriptionProduct } from '../purchases/purchase';
import type { VerificationResult } from '../purchases/store-client';

/** A canceled subscription has stopped renewing, and gives access until its `expiryTime`. */
const ENTITLED_STATES = ['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_CANCELED'];

function parseTime(time: string | null | undefined): number | null {
  return time ? Date.parse(time) : null;
}

/** Returns null unless `subscription` is pending or was granted for one of this app's products. */
export function convertSubscription(
  subscription: androidpublisher_v3.Schema$SubscriptionPurchaseV2,
  purchaseToken: string,
  now: number,
): VerificationResult | null {
  const { subscriptionState, lineItems = [], linkedPurchaseToken, outOfAppPurchaseContext } = subscription;
  if (subscriptionState === 'SUBSCRIPTION_STATE_PENDING') return { status: 'pending' };

  // A deferred change of plan adds a second item, which has no expiryTime until it starts.
  const lineItem = maxBy(lineItems, ({ expiryTime }) => parseTime(expiryTime) ?? 0);
  const expiresAt = parseTime(lineItem?.expiryTime);
  const purchasedAt = parseTime(subscription.startTime);
  if (!lineItem?.productId || !isSubscriptionProduct(lineItem.productId) || !expiresAt || !purchasedAt)
    return null;

  return {
    status: 'verified',
    purchase: {
      store: 'googlePlay',
      environment: subscription.testPurchase ? 'sandbox' : 'production',
      transactionId: purchaseToken,
      ownerIds: compact([purchaseToken, linkedPurchaseToken, outOfAppPurchaseContext?.expiredPurchaseToken]),
      productId: lineItem.productId,
      points: 0,
      purchasedAt,
      expiresAt: ENTITLED_STATES.includes(subscriptionState ?? '') ? expiresAt : Math.min(expiresAt, now),
      revokedAt: null,
      isTrial: Boolean(lineItem.offerPhase?.freeTrial),
      observedAt: now,
      renewal: {
        willRenew: Boolean(lineItem.autoRenewingPlan?.autoRenewEnabled),
        // Google Play extends expiryTime through the grace period.
        graceEndsAt: subscriptionState === 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD' ? expiresAt : null,
        observedAt: now,
      },
      needsAcknowledgement: subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    },
  };
}

/** Returns null unless `product` is a purchase of one of this app's point packs. */
export function convertProduct(
  product: androidpublisher_v3.Schema$ProductPurchaseV2,
  purchaseToken: string,
  now: number,
): VerificationResult | null {
  const { productId, productOfferDetails } = product.productLineItem?.[0] ?? {};
  const pointsPerPack = POINTS_BY_PRODUCT_ID[productId ?? ''];
  if (!productId || !pointsPerPack) return null;

  const purchaseState = product.purchaseStateContext?.purchaseState;
  const isPaid = purchaseState === 'PURCHASED';
  if (!isPaid && purchaseState !== 'CANCELLED') return { status: 'pending' };

  const packCount = productOfferDetails?.refundableQuantity ?? productOfferDetails?.quantity ?? 1;
  return {
    status: 'verified',
    purchase: {
      store: 'googlePlay',
      environment: product.testPurchaseContext ? 'sandbox' : 'production',
      transactionId: purchaseToken,
      ownerIds: [purchaseToken],
      productId,
      points: isPaid ? pointsPerPack * packCount : 0,
      purchasedAt: parseTime(product.purchaseCompletionTime) ?? now,
      expiresAt: null,
      revokedAt: isPaid ? null : now,
      isTrial: false,
      observedAt: now,
      renewal: null,
      needsAcknowledgement: isPaid && product.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    },
  };
}
