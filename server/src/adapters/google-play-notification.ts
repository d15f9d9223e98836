import type { OAuth2Client } from 'google-auth-library';
import Joi from 'joi';
import { ApiError } from '../http/api-error';

export interface PushAuthentication {
  idTokenClient: OAuth2Client;
  audience: string;
  serviceAccountEmail: string;
}

export interface PurchaseReference {
  purchaseToken: string;
  isSubscription: boolean;
}

interface DeveloperNotification {
  packageName: string;
  subscriptionNotification?: { purchaseToken: string };
  oneTimeProductNotification?: { purchaseToken: string };
  voidedPurchaseNotification?: { purchaseToken: string; productType?: number; refundType?: number };
}

const PRODUCT_TYPE_SUBSCRIPTION = 1;
const REFUND_TYPE_FULL = 1;

const eventSchema = Joi.object({ purchaseToken: Joi.string().required() });
const notificationSchema = Joi.object<DeveloperNotification>({
  packageName: Joi.string().required(),
  subscriptionNotification: eventSchema,
  oneTimeProductNotification: eventSchema,
  voidedPurchaseNotification: eventSchema.keys({ productType: Joi.number(), refundType: Joi.number() }),
}).prefs({ allowUnknown: true });

export async function authenticatePush(
  idToken: string,
  { idTokenClient, audience, serviceAccountEmail }: PushAuthentication,
): Promise<void> {
  const ticket = await idTokenClient.verifyIdToken({ idToken, audience }).catch((error: unknown) => {
    throw new ApiError('unauthorized', 'The bearer token is not a valid Google ID token', { cause: error });
  });
  // Any Google service account can obtain a token for this audience, and verifyIdToken ignores `email`.
  const claims = ticket.getPayload();
  if (claims?.email !== serviceAccountEmail || !claims.email_verified) {
    throw new ApiError('unauthorized', 'The ID token belongs to another service account');
  }
}

function decodeNotification(dataBase64: string): DeveloperNotification {
  try {
    return Joi.attempt(JSON.parse(Buffer.from(dataBase64, 'base64').toString()), notificationSchema);
  } catch (error) {
    throw new ApiError('invalid_request', 'body.message.data is not a developer notification', {
      cause: error,
    });
  }
}

/** Returns the purchase that a notification refers to, or null for a test notification or another app's. */
export function parseNotification(
  dataBase64: string,
  packageName: string,
): (PurchaseReference & { isFullRefund: boolean }) | null {
  const notification = decodeNotification(dataBase64);
  const { subscriptionNotification, oneTimeProductNotification, voidedPurchaseNotification } = notification;
  const event = subscriptionNotification ?? oneTimeProductNotification ?? voidedPurchaseNotification;
  if (!event || notification.packageName !== packageName) return null;
  return {
    purchaseToken: event.purchaseToken,
    isSubscription:
      Boolean(subscriptionNotification) ||
      voidedPurchaseNotification?.productType === PRODUCT_TYPE_SUBSCRIPTION,
    isFullRefund: voidedPurchaseNotification?.refundType === REFUND_TYPE_FULL,
  };
}
