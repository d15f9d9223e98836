import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  initConnection,
  isUserCancelledError,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type MutationRequestPurchaseArgs,
  type Purchase,
} from 'expo-iap';
import type { Billing, StorePurchaseResult } from '../../services/billing';
import { buildStoreRequest, fetchCatalog } from './expo-iap-catalog';
import {
  convertPurchase,
  fetchActiveSubscriptions,
  fetchLatestSubscription,
  fetchUnfinishedTransactions,
} from './expo-iap-transactions';

function convertPurchaseError({ code }: { code?: ErrorCode }): StorePurchaseResult {
  switch (code) {
    case ErrorCode.UserCancelled:
      return { status: 'cancelled' };
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return { status: 'pending' };
    case ErrorCode.AlreadyOwned:
    case ErrorCode.DuplicatePurchase:
      return { status: 'alreadyOwned' };
    default:
      return { status: 'failed' };
  }
}

/** The outcome arrives as an event, as the result of `requestPurchase`, or as both. The first one counts. */
function showPaymentSheet(
  productId: string,
  request: MutationRequestPurchaseArgs,
): Promise<StorePurchaseResult> {
  return new Promise((resolve) => {
    const subscriptions = [purchaseUpdatedListener(handlePurchase), purchaseErrorListener(handleError)];

    function resolveResult(result: StorePurchaseResult): void {
      subscriptions.forEach((subscription) => subscription.remove());
      resolve(result);
    }

    function handlePurchase(purchase: Purchase): void {
      if (purchase.productId !== productId) return;
      const transaction = convertPurchase(purchase);
      resolveResult(transaction ? { status: 'purchased', transaction } : { status: 'pending' });
    }

    function handleError(error: { code?: ErrorCode }): void {
      resolveResult(convertPurchaseError(error));
    }

    requestPurchase(request).then((result) => {
      const [purchase] = [result ?? []].flat();
      // StoreKit returns an existing transaction, possibly of the other subscription, without an event.
      if (purchase?.productId === productId) handlePurchase(purchase);
      else if (purchase) resolveResult({ status: 'alreadyOwned' });
    }, handleError);
  });
}

export function createExpoIapBilling(): Billing {
  let connection: Promise<boolean> | null = null;
  let requestedProductId: string | null = null;

  /** Connects on first use, and again after any failure, because Google Play can disconnect at any time. */
  async function runConnected<Value>(operation: () => Promise<Value>): Promise<Value> {
    try {
      await (connection ??= initConnection());
      return await operation();
    } catch (error) {
      connection = null;
      throw error;
    }
  }

  return {
    getCatalog: () => runConnected(fetchCatalog).catch(() => ({ status: 'unavailable' })),
    listUnfinishedTransactions: () => runConnected(fetchUnfinishedTransactions),
    listActiveSubscriptions: () => runConnected(fetchActiveSubscriptions),
    findLatestSubscription: () => runConnected(fetchLatestSubscription),

    async purchaseProduct(productId) {
      requestedProductId = productId;
      try {
        return await showPaymentSheet(productId, await runConnected(() => buildStoreRequest(productId)));
      } catch {
        return { status: 'failed' };
      } finally {
        requestedProductId = null;
      }
    },

    async syncPurchases() {
      try {
        await runConnected(restorePurchases);
        return { status: 'synced' };
      } catch (error) {
        return { status: isUserCancelledError(error) ? 'cancelled' : 'failed' };
      }
    },

    subscribeToTransactions(listener) {
      const subscription = purchaseUpdatedListener((purchase) => {
        const transaction = convertPurchase(purchase);
        if (transaction && purchase.productId !== requestedProductId) listener(transaction);
      });
      return () => subscription.remove();
    },

    openSubscriptionManagement: (productId) =>
      runConnected(() =>
        deepLinkToSubscriptions({
          skuAndroid: productId,
          packageNameAndroid: Constants.expoConfig?.android?.package,
        }),
      ),
  };
}
