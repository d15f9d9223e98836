import { render } from '@testing-library/react-native';
import mobileAds, { AdsConsent, BannerAd } from 'react-native-google-mobile-ads';
import { createGoogleMobileAds } from './google-mobile-ads';

jest.mock('react-native-google-mobile-ads', () => ({
  __esModule: true,
  default: jest.fn(),
  AdsConsent: { gatherConsent: jest.fn(), getConsentInfo: jest.fn() },
  BannerAd: jest.fn(),
  BannerAdSize: {},
  MaxAdContentRating: {},
  TestIds: {},
}));

function setUpSdk({ canRequestAds }: { canRequestAds: boolean }) {
  const sdk = { setRequestConfiguration: jest.fn(), initialize: jest.fn() };
  jest.mocked(mobileAds).mockReturnValue(sdk);
  jest.mocked(AdsConsent.gatherConsent).mockResolvedValue({ canRequestAds });
  jest.mocked(AdsConsent.getConsentInfo).mockResolvedValue({ canRequestAds });
  return sdk;
}

afterEach(() => jest.resetAllMocks());

it('does not start the SDK without consent', async () => {
  const sdk = setUpSdk({ canRequestAds: false });

  await createGoogleMobileAds().prepareAds();

  expect(sdk.initialize).not.toHaveBeenCalled();
});

it('disables personalization for the whole SDK', async () => {
  const sdk = setUpSdk({ canRequestAds: true });

  await createGoogleMobileAds().prepareAds();

  expect(sdk.setRequestConfiguration.mock.calls).toMatchObject([
    [{ publisherPrivacyPersonalizationState: 'disabled' }],
  ]);
});

it('asks for consent once for two banners', async () => {
  setUpSdk({ canRequestAds: true });
  const ads = createGoogleMobileAds();

  await Promise.all([ads.prepareAds(), ads.prepareAds()]);

  expect(AdsConsent.gatherConsent).toHaveBeenCalledTimes(1);
});

it('uses the stored consent when the consent request fails', async () => {
  setUpSdk({ canRequestAds: true });
  jest.mocked(AdsConsent.gatherConsent).mockRejectedValue(new Error('Network error'));

  expect(await createGoogleMobileAds().prepareAds()).toBe(true);
});

it('requests a non-personalized banner without targeting data', async () => {
  const { Banner } = createGoogleMobileAds();

  await render(<Banner width={358} onLoad={jest.fn()} />);

  expect(jest.mocked(BannerAd).mock.lastCall?.[0].requestOptions).toEqual({
    requestNonPersonalizedAdsOnly: true,
  });
});
