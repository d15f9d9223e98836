import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { ApiError } from '../http/api-error';
import type { Purchase, StoreEnvironment } from '../purchases/purchase';
import type { AppStoreClient } from '../purchases/store-client';
import { convertRenewalInfo, convertTransaction } from './app-store-purchase';

interface AppStoreOptions {
  /** DER-encoded. */
  rootCertificate: Buffer;
  /** Asks Apple whether the signing certificates are revoked (OCSP). */
  enableOnlineChecks: boolean;
  bundleId: string;
  appAppleId: number;
}

function hasStatus(error: unknown, status: VerificationStatus): boolean {
  return error instanceof VerificationException && error.status === status;
}

function convertVerificationError(error: unknown, code: 'invalid_purchase' | 'unauthorized'): ApiError {
  return hasStatus(error, VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)
    ? new ApiError('store_unavailable', 'The App Store certificate check is unavailable', { cause: error })
    : new ApiError(code, 'The data is not signed by the App Store for this app', { cause: error });
}

export function createAppStoreClient({
  rootCertificate,
  enableOnlineChecks,
  bundleId,
  appAppleId,
}: AppStoreOptions): AppStoreClient {
  const createVerifier = (environment: Environment): SignedDataVerifier =>
    new SignedDataVerifier([rootCertificate], enableOnlineChecks, environment, bundleId, appAppleId);
  // Verifiers for the Xcode and LocalTesting environments accept unsigned data, so there must be none.
  const verifiers = {
    production: createVerifier(Environment.PRODUCTION),
    sandbox: createVerifier(Environment.SANDBOX),
  };

  async function verifyTransaction(
    signedTransaction: string,
    environment: StoreEnvironment,
  ): Promise<Purchase | null> {
    return convertTransaction(
      await verifiers[environment].verifyAndDecodeTransaction(signedTransaction),
      environment,
    );
  }

  return {
    async verifyPurchase({ purchaseToken, productId }) {
      const purchase = await verifyTransaction(purchaseToken, 'production')
        .catch((error: unknown) => {
          // App Review and TestFlight send sandbox purchases to the production server.
          if (!hasStatus(error, VerificationStatus.INVALID_ENVIRONMENT)) throw error;
          return verifyTransaction(purchaseToken, 'sandbox');
        })
        .catch((error: unknown) => {
          throw convertVerificationError(error, 'invalid_purchase');
        });
      if (purchase?.productId !== productId) {
        throw new ApiError('invalid_purchase', `The transaction is not a purchase of ${productId}`);
      }
      return { status: 'verified', purchase };
    },

    async verifyNotification({ signedPayload, environment }) {
      const verifier = verifiers[environment];
      try {
        // The nested payloads hold the complete state, whatever the notification's type. Each has its own signature.
        const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
        if (!data?.signedTransactionInfo) return null;
        const purchase = await verifyTransaction(data.signedTransactionInfo, environment);
        if (!purchase || !data.signedRenewalInfo) return purchase;
        const renewalInfo = await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo);
        return { ...purchase, renewal: convertRenewalInfo(renewalInfo) };
      } catch (error) {
        throw convertVerificationError(error, 'unauthorized');
      }
    },
  };
}
