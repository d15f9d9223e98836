import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import mobileAds, {
  AdsConsent,
  AdsConsentPrivacyOptionsRequirementStatus,
  BannerAd,
  BannerAdSize,
  MaxAdContentRating,
  TestIds,
} from 'react-native-google-mobile-ads';
import type { Ads, BannerProps } from '../../services/ads';
import { ANDROID_BANNER_UNIT_ID, IOS_BANNER_UNIT_ID } from '../build-settings';

const MAX_BANNER_HEIGHT = 100;

/** Keywords, a content URL or custom targeting would describe the user, so a request has none. */
const REQUEST_OPTIONS = { requestNonPersonalizedAdsOnly: true };

function GoogleBanner({ width, onLoad }: BannerProps): ReactElement {
  const unitId = Platform.OS === 'ios' ? IOS_BANNER_UNIT_ID : ANDROID_BANNER_UNIT_ID;
  return (
    <BannerAd
      unitId={unitId ?? TestIds.ADAPTIVE_BANNER}
      size={BannerAdSize.INLINE_ADAPTIVE_BANNER}
      width={width}
      maxHeight={MAX_BANNER_HEIGHT}
      requestOptions={REQUEST_OPTIONS}
      onAdLoaded={onLoad}
    />
  );
}

async function initializeSdk(): Promise<void> {
  await mobileAds().setRequestConfiguration({
    maxAdContentRating: MaxAdContentRating.PG,
    publisherPrivacyPersonalizationState: 'disabled',
  });
  await mobileAds().initialize();
}

async function hasPrivacyOptions(): Promise<boolean> {
  const { privacyOptionsRequirementStatus } = await AdsConsent.getConsentInfo();
  return privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED;
}

export function createGoogleMobileAds(): Ads {
  let consentRequest: Promise<unknown> | null = null;
  let initialization: Promise<void> | null = null;

  async function prepareAds(): Promise<boolean> {
    // Once for each launch. After a failure the stored consent applies, and the next call tries again.
    await (consentRequest ??= AdsConsent.gatherConsent().catch(() => (consentRequest = null)));
    const { canRequestAds } = await AdsConsent.getConsentInfo();
    if (canRequestAds) await (initialization ??= initializeSdk());
    return canRequestAds;
  }

  return {
    prepareAds: () => prepareAds().catch(() => false),
    hasPrivacyOptions: () => hasPrivacyOptions().catch(() => false),
    async showPrivacyOptions() {
      // The form requires consent information from this launch, which Plus never requests.
      await AdsConsent.requestInfoUpdate();
      await AdsConsent.showPrivacyOptionsForm();
    },
    Banner: GoogleBanner,
  };
}
