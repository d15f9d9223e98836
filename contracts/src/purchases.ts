import Joi from 'joi';
import { entitlementSchema, usageSchema, type AccountStatus } from './account';

/** Product IDs, identical in App Store Connect and the Play Console. */
export const SUBSCRIPTION_PRODUCT_IDS = { monthly: 'plus_monthly', yearly: 'plus_yearly' } as const;
export const POINTS_BY_PRODUCT_ID: Readonly<Record<string, number>> = { points_50: 50, points_200: 200 };

export type Store = 'appStore' | 'googlePlay';

export interface PurchaseRequest {
  store: Store;
  productId: string;
  /** The signed transaction (JWS) for `appStore`, the purchase token for `googlePlay`. */
  purchaseToken: string;
}

export interface PurchaseResponse extends AccountStatus {
  /** After `recorded` the app finishes the transaction. `pending` is unpaid and credits nothing. */
  status: 'recorded' | 'pending';
}

export const purchaseRequestSchema = Joi.object<PurchaseRequest>({
  store: Joi.string().valid('appStore', 'googlePlay').required(),
  productId: Joi.string()
    .valid(...Object.values(SUBSCRIPTION_PRODUCT_IDS), ...Object.keys(POINTS_BY_PRODUCT_ID))
    .required(),
  purchaseToken: Joi.string().max(20_000).required(),
});

export const purchaseResponseSchema = Joi.object<PurchaseResponse>({
  status: Joi.string().valid('recorded', 'pending').required(),
  entitlement: entitlementSchema.required(),
  usage: usageSchema.required(),
});
