import { POINTS_BY_PRODUCT_ID } from '@calorie-balance/contracts/purchases';
import Joi from 'joi';
import type { ServerDependencies } from '../src/dependencies';
import { ApiError } from '../src/http/api-error';

/** The preview's fake billing sends this as JSON text in `purchaseToken`. */
interface FakeTransaction {
  transactionId: string;
  /** Constant for one fake store account. */
  originalTransactionId: string;
  productId: string;
  purchasedAt: number;
  expiresAt: number | null;
  isTrial: boolean;
}

const fakeTransactionSchema = Joi.object<FakeTransaction>({
  transactionId: Joi.string(),
  originalTransactionId: Joi.string(),
  productId: Joi.string(),
  purchasedAt: Joi.number().integer(),
  expiresAt: Joi.number().integer().allow(null),
  isTrial: Joi.boolean(),
}).prefs({ presence: 'required', stripUnknown: true });

function parseFakeTransaction(purchaseToken: string): FakeTransaction {
  try {
    return Joi.attempt(JSON.parse(purchaseToken), fakeTransactionSchema);
  } catch (error) {
    throw new ApiError('invalid_purchase', 'purchaseToken is not a fake transaction', { cause: error });
  }
}

async function rejectUnsupportedCall(): Promise<never> {
  throw new ApiError('invalid_purchase', 'The fake store verifies only purchases with store "appStore"');
}

export const fakeStores: ServerDependencies['stores'] = {
  appStore: {
    async verifyPurchase({ purchaseToken }) {
      const { originalTransactionId, ...transaction } = parseFakeTransaction(purchaseToken);
      return {
        status: 'verified',
        purchase: {
          ...transaction,
          store: 'appStore',
          environment: 'production',
          ownerIds: [originalTransactionId],
          points: POINTS_BY_PRODUCT_ID[transaction.productId] ?? 0,
          revokedAt: null,
          observedAt: Date.now(),
          renewal: null,
          needsAcknowledgement: false,
        },
      };
    },
    verifyNotification: rejectUnsupportedCall,
  },
  googlePlay: {
    verifyPurchase: rejectUnsupportedCall,
    verifyNotification: rejectUnsupportedCall,
    acknowledgePurchase: rejectUnsupportedCall,
  },
};
