import { POINTS_BY_PRODUCT_ID } from '@calorie-balance/contracts/purchases';
import { maxBy } from 'es-toolkit/array';
import {
  finishTransaction,
  getAllTransactionsIOS,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';
import type { StoreTransaction } from '../../services/billing';

function isPointPack({ productId }: Purchase): boolean {
  return productId in POINTS_BY_PRODUCT_ID;
}

function isAcknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
}

/** Returns null for a purchase that has not been paid for yet. */
export function convertPurchase(purchase: Purchase): StoreTransaction | null {
  const { store, productId, purchaseToken, purchaseState } = purchase;
  if (purchaseState !== 'purchased' || !purchaseToken) return null;
  return {
    receipt: { store: store === 'apple' ? 'appStore' : 'googlePlay', productId, purchaseToken },
    finishTransaction: () => finishTransaction({ purchase, isConsumable: isPointPack(purchase) }),
  };
}

function convertPurchases(purchases: Purchase[]): StoreTransaction[] {
  return purchases.flatMap((purchase) => convertPurchase(purchase) ?? []);
}

export async function fetchUnfinishedTransactions(): Promise<StoreTransaction[]> {
  // On iOS getAvailablePurchases reads the current entitlements, which exclude consumables.
  if (Platform.OS === 'ios') return convertPurchases(await getPendingTransactionsIOS());
  // Google Play lists a consumable until it is consumed.
  const purchases = await getAvailablePurchases();
  return convertPurchases(purchases.filter((purchase) => isPointPack(purchase) || !isAcknowledged(purchase)));
}

export async function fetchActiveSubscriptions(): Promise<StoreTransaction[]> {
  const purchases = await getAvailablePurchases();
  return convertPurchases(purchases.filter((purchase) => !isPointPack(purchase)));
}

export async function fetchLatestSubscription(): Promise<StoreTransaction | null> {
  const purchases: Purchase[] = await (Platform.OS === 'ios'
    ? getAllTransactionsIOS()
    : getAvailablePurchases());
  const subscriptions = purchases.filter((purchase) => !isPointPack(purchase));
  const latestSubscription = maxBy(subscriptions, ({ transactionDate }) => transactionDate);
  return latestSubscription ? convertPurchase(latestSubscription) : null;
}
