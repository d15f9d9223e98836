import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { gaxios } from 'google-auth-library';
import { ApiError } from '../http/api-error';
import { isSubscriptionProduct } from '../purchases/purchase';
import type { GooglePlayClient, VerificationResult } from '../purchases/store-client';
import {
  authenticatePush,
  parseNotification,
  type PurchaseReference,
  type PushAuthentication,
} from './google-play-notification';
import { convertProduct, convertSubscription } from './google-play-purchase';

interface GooglePlayOptions {
  publisher: androidpublisher_v3.Androidpublisher;
  packageName: string;
  pushAuthentication: PushAuthentication;
  getNow: () => number;
}

/** The app, Pub/Sub and the acknowledgement job each retry on their own schedule. */
const REQUEST_OPTIONS = { retry: false };

/** The token is malformed, unknown, another app's, or expired more than 60 days ago. */
const REJECTED_TOKEN_STATUS_CODES = [400, 404, 410];

/** Google's OAuth endpoint also answers 400, for a revoked key, which says nothing about the purchase. */
function isPurchaseTokenRejected(error: unknown): boolean {
  return (
    error instanceof gaxios.GaxiosError &&
    error.config.url.pathname.startsWith('/androidpublisher/') &&
    REJECTED_TOKEN_STATUS_CODES.includes(Number(error.status))
  );
}

function handleRequestError(error: unknown): null {
  if (isPurchaseTokenRejected(error)) return null;
  throw new ApiError('store_unavailable', 'The Google Play request failed', { cause: error });
}

export function createGooglePlayClient({
  publisher,
  packageName,
  pushAuthentication,
  getNow,
}: GooglePlayOptions): GooglePlayClient {
  const { products, productsv2, subscriptions, subscriptionsv2 } = publisher.purchases;

  async function fetchPurchase({
    purchaseToken,
    isSubscription,
  }: PurchaseReference): Promise<VerificationResult | null> {
    const parameters = { packageName, token: purchaseToken };
    const now = getNow();
    if (isSubscription) {
      const response = await subscriptionsv2.get(parameters, REQUEST_OPTIONS).catch(handleRequestError);
      return response && convertSubscription(response.data, purchaseToken, now);
    }
    const response = await productsv2
      .getproductpurchasev2(parameters, REQUEST_OPTIONS)
      .catch(handleRequestError);
    return response && convertProduct(response.data, purchaseToken, now);
  }

  return {
    async verifyPurchase({ purchaseToken, productId }) {
      const result = await fetchPurchase({ purchaseToken, isSubscription: isSubscriptionProduct(productId) });
      if (!result) throw new ApiError('invalid_purchase', 'Google Play has no such purchase for this app');
      return result;
    },

    async verifyNotification({ idToken, dataBase64, findRecordedPurchase }) {
      await authenticatePush(idToken, pushAuthentication);
      const reference = parseNotification(dataBase64, packageName);
      if (!reference) return null;

      // Reading the current state makes the order and the number of notifications irrelevant.
      const result = await fetchPurchase(reference);
      const purchase = result?.status === 'verified' ? result.purchase : null;
      if (reference.isSubscription || !reference.isFullRefund) return purchase;

      const refundedPack = purchase ?? (await findRecordedPurchase(reference.purchaseToken));
      const now = getNow();
      return refundedPack && { ...refundedPack, points: 0, revokedAt: now, observedAt: now };
    },

    async acknowledgePurchase({ transactionId: token, productId }) {
      // A point pack is acknowledged, not consumed: the app consumes it, and that fails on a consumed one.
      const request = isSubscriptionProduct(productId)
        ? subscriptions.acknowledge({ packageName, token, subscriptionId: productId }, REQUEST_OPTIONS)
        : products.acknowledge({ packageName, token, productId }, REQUEST_OPTIONS);
      await request.catch(handleRequestError);
    },
  };
}
