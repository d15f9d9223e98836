import type { ComponentType } from 'react';

export interface BannerProps {
  width: number;
  onLoad: () => void;
}

/** No member accepts user data, so none can reach the ad network. */
export interface Ads {
  /** Asks for consent where the law requires it, then starts the SDK. Resolves to true if ads may load. */
  prepareAds: () => Promise<boolean>;
  /** Resolves to true where the user must be able to change their consent. */
  hasPrivacyOptions: () => Promise<boolean>;
  /** Rejects if the form cannot be loaded. */
  showPrivacyOptions: () => Promise<void>;
  /** Has no size until an ad has loaded. */
  Banner: ComponentType<BannerProps>;
}
