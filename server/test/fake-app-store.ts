import type {
  JWSRenewalInfoDecodedPayload,
  JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import type { PurchaseRequest } from '@calorie-balance/contracts/purchases';
import { SignJWT } from 'jose';
import { createAppStoreClient } from '../src/adapters/app-store-client';
import { getTimeAfterDays, START_TIME } from './builders';
import { generateCertificateChain } from './certificate-chain';

const APP_IDENTITY = { bundleId: 'app.example.tracker', appAppleId: 1234 };

export type FakeAppStore = Awaited<ReturnType<typeof createFakeAppStore>>;
export type Transaction = JWSTransactionDecodedPayload & { productId: string };

export interface Notification {
  notificationType: string;
  signedDate: number;
  transaction?: Transaction;
  renewalInfo?: JWSRenewalInfoDecodedPayload;
}

export function buildSubscriptionTransaction(overrides: Partial<Transaction> = {}): Transaction {
  return {
    bundleId: APP_IDENTITY.bundleId,
    environment: 'Production',
    appTransactionId: '700',
    originalTransactionId: '100',
    transactionId: '100',
    productId: 'plus_monthly',
    purchaseDate: START_TIME,
    signedDate: START_TIME,
    expiresDate: getTimeAfterDays(30),
    ...overrides,
  };
}

export function buildPointsTransaction(overrides: Partial<Transaction> = {}): Transaction {
  return buildSubscriptionTransaction({
    originalTransactionId: '200',
    transactionId: '200',
    productId: 'points_50',
    expiresDate: undefined,
    quantity: 1,
    ...overrides,
  });
}

/** A point pack that shares no owner ID with any other transaction. */
export function buildUnrelatedPack(index: number): Transaction {
  const transactionId = `pack-${index}`;
  return buildPointsTransaction({
    transactionId,
    originalTransactionId: transactionId,
    appTransactionId: undefined,
  });
}

/** The real adapter, trusting `rootCertificate` and making no network request. */
export function createOfflineAppStoreClient(rootCertificate: Buffer) {
  return createAppStoreClient({ ...APP_IDENTITY, rootCertificate, enableOnlineChecks: false });
}

/** Signs data as the App Store does, with a certificate chain of its own. */
export async function createFakeAppStore() {
  const { rootCertificate, x5c, signingKey } = await generateCertificateChain();
  const signPayload = (payload: object) =>
    new SignJWT({ ...payload }).setProtectedHeader({ alg: 'ES256', x5c }).sign(signingKey);

  return {
    rootCertificate,
    signPayload,

    async signPurchase(transaction: Transaction): Promise<PurchaseRequest> {
      return {
        store: 'appStore',
        productId: transaction.productId,
        purchaseToken: await signPayload(transaction),
      };
    },

    async signNotification(
      { notificationType, signedDate, transaction, renewalInfo }: Notification,
      signNestedPayload = signPayload,
    ) {
      const environment = transaction?.environment ?? 'Production';
      const data = {
        ...APP_IDENTITY,
        environment,
        signedTransactionInfo: transaction && (await signNestedPayload({ ...transaction, signedDate })),
        signedRenewalInfo:
          renewalInfo && (await signNestedPayload({ ...renewalInfo, environment, signedDate })),
      };
      return { signedPayload: await signPayload({ notificationType, signedDate, data }) };
    },
  };
}
