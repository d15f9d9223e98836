import type { PurchaseRequest } from '@calorie-balance/contracts/purchases';
import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { getTimeAfterDays } from './builders';

export const PACKAGE_NAME = 'app.example.tracker';

export type PlaySubscription = androidpublisher_v3.Schema$SubscriptionPurchaseV2;
export type PlayProduct = androidpublisher_v3.Schema$ProductPurchaseV2;

export function buildPlaySubscription({
  state = 'ACTIVE',
  productId = 'plus_monthly',
  startDay = 0,
  expiryDay = 30,
  isTrial = false,
} = {}): PlaySubscription {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    startTime: new Date(getTimeAfterDays(startDay)).toISOString(),
    lineItems: [
      {
        productId,
        expiryTime: new Date(getTimeAfterDays(expiryDay)).toISOString(),
        autoRenewingPlan: ['CANCELED', 'EXPIRED'].includes(state) ? {} : { autoRenewEnabled: true },
        offerPhase: isTrial ? { freeTrial: {} } : { basePrice: {} },
      },
    ],
  };
}

export function buildPlayProduct({
  purchaseState = 'PURCHASED',
  productId = 'points_50',
  quantity = 1,
  refundedQuantity = 0,
} = {}): PlayProduct {
  return {
    purchaseStateContext: { purchaseState },
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    productLineItem: [
      { productId, productOfferDetails: { quantity, refundableQuantity: quantity - refundedQuantity } },
    ],
  };
}

export function buildPlayRequest(productId: string, purchaseToken: string): PurchaseRequest {
  return { store: 'googlePlay', productId, purchaseToken };
}

export function buildPubSubBody(notification: object) {
  const data = Buffer.from(JSON.stringify({ version: '1.0', packageName: PACKAGE_NAME, ...notification }));
  return {
    message: { data: data.toString('base64'), messageId: '1' },
    subscription: 'projects/example/subscriptions/play',
  };
}
