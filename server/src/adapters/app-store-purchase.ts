import {
  AutoRenewStatus,
  OfferDiscountType,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { POINTS_BY_PRODUCT_ID } from '@calorie-balance/contracts/purchases';
import { compact } from 'es-toolkit';
import {
  isKnownProduct,
  type Purchase,
  type RenewalState,
  type StoreEnvironment,
} from '../purchases/purchase';

/** `revocationPercentage` is in thousandths of a percent. */
const FULL_REVOCATION = 100_000;

function calculatePoints(productId: string, transaction: JWSTransactionDecodedPayload): number {
  const { quantity = 1, revocationDate, revocationPercentage = FULL_REVOCATION } = transaction;
  const refundedFraction = revocationDate === undefined ? 0 : revocationPercentage / FULL_REVOCATION;
  return Math.round((POINTS_BY_PRODUCT_ID[productId] ?? 0) * quantity * (1 - refundedFraction));
}

/** Returns null unless `transaction` is a complete transaction of one of this app's products. */
export function convertTransaction(
  transaction: JWSTransactionDecodedPayload,
  environment: StoreEnvironment,
): Purchase | null {
  const { transactionId, originalTransactionId, appTransactionId, productId, purchaseDate, signedDate } =
    transaction;
  if (!transactionId || !originalTransactionId || !purchaseDate || !signedDate) return null;
  if (!productId || !isKnownProduct(productId)) return null;
  return {
    store: 'appStore',
    environment,
    transactionId,
    // appTransactionId is constant for one Apple Account, over all products and reinstalls.
    ownerIds: compact([originalTransactionId, appTransactionId && `app:${appTransactionId}`]),
    productId,
    points: calculatePoints(productId, transaction),
    purchasedAt: purchaseDate,
    expiresAt: transaction.expiresDate ?? null,
    revokedAt: transaction.revocationDate ?? null,
    isTrial: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
    observedAt: signedDate,
    renewal: null,
    needsAcknowledgement: false,
  };
}

export function convertRenewalInfo(renewalInfo: JWSRenewalInfoDecodedPayload): RenewalState {
  return {
    willRenew: renewalInfo.autoRenewStatus === AutoRenewStatus.ON,
    graceEndsAt: renewalInfo.gracePeriodExpiresDate ?? null,
    observedAt: renewalInfo.signedDate ?? 0,
  };
}
