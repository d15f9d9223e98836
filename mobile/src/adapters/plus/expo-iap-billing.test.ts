import * as ExpoIap from 'expo-iap';
import { Platform } from 'react-native';
import { createListenerSet } from '../../../dev/fakes/listener-set';
import { createExpoIapBilling } from './expo-iap-billing';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-constants', () => ({}));
jest.mock('expo-iap', () => ({
  ErrorCode: {
    AlreadyOwned: 'already-owned',
    DeferredPayment: 'deferred-payment',
    DuplicatePurchase: 'duplicate-purchase',
    Pending: 'pending',
    UserCancelled: 'user-cancelled',
  },
  finishTransaction: jest.fn(),
  getAllTransactionsIOS: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
}));

const iap = jest.mocked(ExpoIap);
const POINT_PURCHASE = {
  store: 'google',
  productId: 'points_50',
  purchaseToken: 'token',
  purchaseState: 'purchased',
};
const SUBSCRIPTION_PURCHASE = { ...POINT_PURCHASE, productId: 'plus_yearly' };

function setUpBilling(platform = 'android') {
  jest.resetAllMocks();
  Platform.OS = platform;
  const purchases = createListenerSet<object>();
  const errors = createListenerSet<object>();
  iap.purchaseUpdatedListener.mockImplementation((listener) => ({ remove: purchases.addListener(listener) }));
  iap.purchaseErrorListener.mockImplementation((listener) => ({ remove: errors.addListener(listener) }));
  iap.initConnection.mockResolvedValue(true);
  iap.getAvailablePurchases.mockResolvedValue([]);
  return { billing: createExpoIapBilling(), emitPurchase: purchases.emitEvent, emitError: errors.emitEvent };
}

describe('purchaseProduct', () => {
  it('returns the receipt of the requested product, not that of a concurrent renewal', async () => {
    const { billing, emitPurchase } = setUpBilling();
    iap.requestPurchase.mockImplementation(async () =>
      [SUBSCRIPTION_PURCHASE, POINT_PURCHASE].forEach(emitPurchase),
    );

    expect(await billing.purchaseProduct('points_50')).toMatchObject({
      transaction: { receipt: { store: 'googlePlay', productId: 'points_50', purchaseToken: 'token' } },
    });
  });

  it('accepts a purchase that the store returns without an event', async () => {
    const { billing } = setUpBilling('ios');
    iap.requestPurchase.mockResolvedValue({ ...POINT_PURCHASE, store: 'apple' });

    expect(await billing.purchaseProduct('points_50')).toMatchObject({
      transaction: { receipt: { store: 'appStore' } },
    });
  });

  it('returns no transaction for an unpaid purchase', async () => {
    const { billing } = setUpBilling();
    iap.requestPurchase.mockResolvedValue([{ ...POINT_PURCHASE, purchaseState: 'pending' }]);

    expect(await billing.purchaseProduct('points_50')).toEqual({ status: 'pending' });
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['already-owned', 'alreadyOwned'],
    ['network-error', 'failed'],
  ])('maps the error event %s to %s', async (code, status) => {
    const { billing, emitError } = setUpBilling();
    iap.requestPurchase.mockImplementation(async () => emitError({ code }));

    expect(await billing.purchaseProduct('points_50')).toEqual({ status });
  });

  it('maps a rejection without an event', async () => {
    const { billing } = setUpBilling();
    iap.requestPurchase.mockRejectedValue({ code: 'user-cancelled' });

    expect(await billing.purchaseProduct('points_50')).toEqual({ status: 'cancelled' });
  });
});

describe('subscribeToTransactions', () => {
  it('reports only the transactions that purchaseProduct does not return', async () => {
    const { billing, emitPurchase } = setUpBilling();
    const listener = jest.fn();
    billing.subscribeToTransactions(listener);
    iap.requestPurchase.mockImplementation(async () =>
      [SUBSCRIPTION_PURCHASE, POINT_PURCHASE].forEach(emitPurchase),
    );

    await billing.purchaseProduct('points_50');

    expect(listener.mock.calls).toMatchObject([[{ receipt: { productId: 'plus_yearly' } }]]);
  });
});

describe('listUnfinishedTransactions', () => {
  it('includes the unfinished consumables of the App Store', async () => {
    const { billing } = setUpBilling('ios');
    iap.getPendingTransactionsIOS.mockResolvedValue([POINT_PURCHASE]);

    expect(await billing.listUnfinishedTransactions()).toHaveLength(1);
  });

  it.each([
    { ...SUBSCRIPTION_PURCHASE, isAcknowledgedAndroid: true },
    { ...POINT_PURCHASE, purchaseState: 'pending' },
  ])('excludes the Google Play purchase %j', async (purchase) => {
    const { billing } = setUpBilling();
    iap.getAvailablePurchases.mockResolvedValue([purchase]);

    expect(await billing.listUnfinishedTransactions()).toEqual([]);
  });

  it.each([
    { purchase: POINT_PURCHASE, isConsumable: true },
    { purchase: SUBSCRIPTION_PURCHASE, isConsumable: false },
  ])('finishes $purchase.productId with isConsumable $isConsumable', async ({ purchase, isConsumable }) => {
    const { billing } = setUpBilling();
    iap.getAvailablePurchases.mockResolvedValue([purchase]);
    const [transaction] = await billing.listUnfinishedTransactions();

    await transaction.finishTransaction();

    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable });
  });
});

describe('findLatestSubscription', () => {
  it('returns the newest subscription of the whole App Store history', async () => {
    const { billing } = setUpBilling('ios');
    iap.getAllTransactionsIOS.mockResolvedValue([
      { ...SUBSCRIPTION_PURCHASE, purchaseToken: 'trial', transactionDate: 1 },
      { ...SUBSCRIPTION_PURCHASE, purchaseToken: 'renewal', transactionDate: 2 },
      { ...POINT_PURCHASE, transactionDate: 3 },
    ]);

    expect(await billing.findLatestSubscription()).toMatchObject({ receipt: { purchaseToken: 'renewal' } });
  });
});

describe('the store connection', () => {
  it('opens once for several calls', async () => {
    const { billing } = setUpBilling();

    await Promise.all([billing.listActiveSubscriptions(), billing.listUnfinishedTransactions()]);

    expect(iap.initConnection).toHaveBeenCalledTimes(1);
  });

  it('makes the catalog unavailable when it fails', async () => {
    const { billing } = setUpBilling();
    iap.initConnection.mockRejectedValue(new Error('Billing unavailable'));

    expect(await billing.getCatalog()).toEqual({ status: 'unavailable' });
  });

  it('opens again after a failure', async () => {
    const { billing } = setUpBilling();
    iap.initConnection.mockRejectedValueOnce(new Error('Billing unavailable'));
    await billing.getCatalog();

    expect(await billing.listActiveSubscriptions()).toEqual([]);
  });
});
