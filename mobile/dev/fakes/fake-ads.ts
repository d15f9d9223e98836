import { useEffect } from 'react';
import type { Ads, BannerProps } from '../../src/services/ads';

interface FakeAdsState {
  /** `notRequired` is a region without a consent form. */
  consent: 'notRequired' | 'granted' | 'missing';
  /** False makes every banner fail to load. */
  hasInventory: boolean;
  isSdkStarted: boolean;
}

export interface FakeAds extends Ads {
  state: FakeAdsState;
}

/** Its banner draws nothing, because fakes also load in Node. See dev/sample-banner.tsx. */
export function createFakeAds(): FakeAds {
  const state: FakeAdsState = { consent: 'notRequired', hasInventory: true, isSdkStarted: false };

  function FakeBanner({ onLoad }: BannerProps): null {
    useEffect(() => {
      if (state.hasInventory) onLoad();
    }, [onLoad]);
    return null;
  }

  return {
    state,
    Banner: FakeBanner,
    async prepareAds() {
      const canRequestAds = state.consent !== 'missing';
      state.isSdkStarted ||= canRequestAds;
      return canRequestAds;
    },
    hasPrivacyOptions: async () => state.consent !== 'notRequired',
    async showPrivacyOptions() {
      state.consent = state.consent === 'granted' ? 'missing' : 'granted';
    },
  };
}
