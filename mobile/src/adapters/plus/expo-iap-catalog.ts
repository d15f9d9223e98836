import { POINTS_BY_PRODUCT_ID, SUBSCRIPTION_PRODUCT_IDS } from '@calorie-balance/contracts/purchases';
import {
  fetchProducts,
  getStorefront,
  isEligibleForIntroOfferIOS,
  type MutationRequestPurchaseArgs,
  type ProductSubscription,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
  type SubscriptionOffer,
} from 'expo-iap';
import type { PointPack, Subscription } from '../../domain/store-products';
import type { StoreCatalog } from '../../services/billing';

/** The App Store uses ISO 3166-1 alpha-3 codes and Google Play alpha-2. */
const JAPANESE_STOREFRONTS = ['JPN', 'JP'];
const MICROS_PER_UNIT = 1_000_000;

async function fetchSubscriptionProduct(productId: string): Promise<ProductSubscription> {
  const [product] = (await fetchProducts({ skus: [productId], type: 'subs' })) ?? [];
  if (product?.type !== 'subs')
    throw new Error(`The store has no subscription with productId "${productId}"`);
  return product;
}

function hasFreePhase({ pricingPhasesAndroid }: SubscriptionOffer): boolean {
  return pricingPhasesAndroid?.pricingPhaseList[0]?.priceAmountMicros === '0';
}

/** Google Play lists the base plan and only the offers for which the user is eligible. */
function selectPlayOffer({ subscriptionOffers }: ProductSubscriptionAndroid): SubscriptionOffer | undefined {
  return (
    subscriptionOffers.find(hasFreePhase) ??
    subscriptionOffers.find((offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1)
  );
}

function convertPlaySubscription(product: ProductSubscriptionAndroid): Subscription {
  const offer = selectPlayOffer(product);
  // The product's own displayPrice can be that of the free phase.
  const recurringPhase = offer?.pricingPhasesAndroid?.pricingPhaseList.at(-1);
  if (!offer || !recurringPhase) throw new Error(`Subscription "${product.id}" has no active base plan`);
  return {
    productId: product.id,
    displayPrice: recurringPhase.formattedPrice,
    price: Number(recurringPhase.priceAmountMicros) / MICROS_PER_UNIT,
    currency: recurringPhase.priceCurrencyCode,
    hasFreeTrial: hasFreePhase(offer),
  };
}

async function convertAppStoreSubscription(product: ProductSubscriptionIOS): Promise<Subscription> {
  const { id, displayPrice, price, currency, subscriptionGroupIdIOS: groupId } = product;
  if (!price || !groupId) throw new Error(`Subscription "${id}" has no price or no subscription group`);
  // StoreKit lists the introductory offer for ineligible users too.
  const hasFreeTrial =
    product.introductoryPricePaymentModeIOS === 'free-trial' && (await isEligibleForIntroOfferIOS(groupId));
  return { productId: id, displayPrice, price, currency, hasFreeTrial };
}

async function fetchSubscription(productId: string): Promise<Subscription> {
  const product = await fetchSubscriptionProduct(productId);
  return product.platform === 'ios' ? convertAppStoreSubscription(product) : convertPlaySubscription(product);
}

async function fetchPointPacks(): Promise<PointPack[]> {
  const products = (await fetchProducts({ skus: Object.keys(POINTS_BY_PRODUCT_ID), type: 'in-app' })) ?? [];
  return Object.entries(POINTS_BY_PRODUCT_ID).flatMap(([productId, pointCount]) => {
    const displayPrice = products.find(({ id }) => id === productId)?.displayPrice;
    return displayPrice ? [{ productId, pointCount, displayPrice }] : [];
  });
}

/** Requires an open connection. Rejects if the store fails or lacks a subscription. */
export async function fetchCatalog(): Promise<StoreCatalog> {
  if (!JAPANESE_STOREFRONTS.includes(await getStorefront())) return { status: 'outsideJapan' };
  return {
    status: 'available',
    subscriptions: {
      yearly: await fetchSubscription(SUBSCRIPTION_PRODUCT_IDS.yearly),
      monthly: await fetchSubscription(SUBSCRIPTION_PRODUCT_IDS.monthly),
    },
    pointPacks: await fetchPointPacks(),
  };
}

/** Requires an open connection. Selects the offer that `fetchCatalog` describes. */
export async function buildStoreRequest(productId: string): Promise<MutationRequestPurchaseArgs> {
  const apple = { sku: productId };
  const google = { skus: [productId] };
  if (productId in POINTS_BY_PRODUCT_ID) return { type: 'in-app', request: { apple, google } };

  const product = await fetchSubscriptionProduct(productId);
  if (product.platform === 'ios') return { type: 'subs', request: { apple } };
  const offerToken = selectPlayOffer(product)?.offerTokenAndroid;
  if (!offerToken) throw new Error(`Subscription "${productId}" has no offer token`);
  return {
    type: 'subs',
    request: { google: { ...google, subscriptionOffers: [{ sku: productId, offerToken }] } },
  };
}
