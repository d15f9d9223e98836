import { fetchProducts, getStorefront, isEligibleForIntroOfferIOS } from 'expo-iap';
import { buildStoreRequest, fetchCatalog } from './expo-iap-catalog';

jest.mock('expo-iap', () => ({
  fetchProducts: jest.fn(),
  getStorefront: jest.fn(),
  isEligibleForIntroOfferIOS: jest.fn(),
}));

const APP_STORE_SUBSCRIPTION = {
  platform: 'ios',
  displayPrice: '¥4,800',
  price: 4800,
  currency: 'JPY',
  subscriptionGroupIdIOS: 'group',
  introductoryPricePaymentModeIOS: 'free-trial',
};
const FREE_PHASE = { formattedPrice: 'Free', priceAmountMicros: '0', priceCurrencyCode: 'JPY' };
const PAID_PHASE = { formattedPrice: '¥4,800', priceAmountMicros: '4800000000', priceCurrencyCode: 'JPY' };
const BASE_PLAN = { offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [PAID_PHASE] } };
const TRIAL_OFFER = {
  offerTokenAndroid: 'trial',
  pricingPhasesAndroid: { pricingPhaseList: [FREE_PHASE, PAID_PHASE] },
};

function setUpStore(storefront: string, subscription: object) {
  jest.mocked(getStorefront).mockResolvedValue(storefront);
  jest
    .mocked(fetchProducts)
    .mockImplementation(async ({ skus: [id], type }) =>
      type === 'subs' ? [{ ...subscription, id, type }] : [{ id: 'points_200', displayPrice: '¥980' }],
    );
}

function setUpGooglePlay(subscriptionOffers: object[]) {
  setUpStore('JP', { platform: 'android', displayPrice: 'Free', subscriptionOffers });
}

it.each(['USA', 'US'])('reports the storefront %s as outside Japan', async (storefront) => {
  setUpStore(storefront, APP_STORE_SUBSCRIPTION);

  expect(await fetchCatalog()).toEqual({ status: 'outsideJapan' });
});

it.each([
  ['free-trial', true, true],
  ['free-trial', false, false],
  ['empty', true, false],
])(
  'App Store offer %s with eligibility %s gives hasFreeTrial %s',
  async (paymentMode, isEligible, hasFreeTrial) => {
    setUpStore('JPN', { ...APP_STORE_SUBSCRIPTION, introductoryPricePaymentModeIOS: paymentMode });
    jest.mocked(isEligibleForIntroOfferIOS).mockResolvedValue(isEligible);

    expect(await fetchCatalog()).toMatchObject({ subscriptions: { yearly: { hasFreeTrial } } });
  },
);

it('takes the price of a Google Play trial offer from its recurring phase', async () => {
  setUpGooglePlay([BASE_PLAN, TRIAL_OFFER]);

  expect(await fetchCatalog()).toMatchObject({
    subscriptions: { yearly: { displayPrice: '¥4,800', price: 4800, hasFreeTrial: true } },
  });
});

it('offers no trial when Google Play lists only the base plan', async () => {
  setUpGooglePlay([BASE_PLAN]);

  expect(await fetchCatalog()).toMatchObject({ subscriptions: { yearly: { hasFreeTrial: false } } });
});

it('requests the Google Play trial offer even if it is not listed first', async () => {
  setUpGooglePlay([BASE_PLAN, TRIAL_OFFER]);

  expect(await buildStoreRequest('plus_yearly')).toMatchObject({
    request: { google: { subscriptionOffers: [{ sku: 'plus_yearly', offerToken: 'trial' }] } },
  });
});

it('lists only the point packs that the store returns', async () => {
  setUpGooglePlay([BASE_PLAN]);

  expect(await fetchCatalog()).toMatchObject({
    pointPacks: [{ productId: 'points_200', pointCount: 200, displayPrice: '¥980' }],
  });
});
