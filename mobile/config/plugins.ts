import { COLORS } from '../src/ui/theme';
import { FONT_PLUGIN } from './font-plugin';
import { HEALTH_PLUGINS } from './health-config';
import { SYSTEM_TEXTS } from './locales';
import type { PluginEntry } from './plugin-entry';
import { SAMPLE_ADMOB_APP_IDS } from './release-settings';

const { cameraPermission, photosPermission } = SYSTEM_TEXTS.en;

const BUILD_PROPERTIES_PLUGIN: PluginEntry = [
  'expo-build-properties',
  {
    android: {
      // Health Connect's minimum.
      minSdkVersion: 26,
      // Required by the consent form of Google Mobile Ads.
      extraProguardRules: '-keep class com.google.android.gms.internal.consent_sdk.** { *; }',
    },
  },
];

const SPLASH_SCREEN_PLUGIN: PluginEntry = [
  'expo-splash-screen',
  {
    image: './assets/splash.png',
    imageWidth: 180,
    backgroundColor: COLORS.light.background,
    dark: { image: './assets/splash-dark.png', backgroundColor: COLORS.dark.background },
  },
];

const ADS_PLUGIN: PluginEntry = [
  'react-native-google-mobile-ads',
  {
    // The SDK crashes at launch without an app ID.
    iosAppId: process.env.ADMOB_IOS_APP_ID || SAMPLE_ADMOB_APP_IDS.ios,
    androidAppId: process.env.ADMOB_ANDROID_APP_ID || SAMPLE_ADMOB_APP_IDS.android,
    // Otherwise measurement starts at launch, before consent and on Plus.
    delayAppMeasurementInit: true,
  },
];

/** The plugin uploads source maps, and fails a release build that has no SENTRY_AUTH_TOKEN. */
const SENTRY_PLUGINS: PluginEntry[] = process.env.SENTRY_AUTH_TOKEN
  ? [['@sentry/react-native', { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT }]]
  : [];

export const PLUGINS: PluginEntry[] = [
  BUILD_PROPERTIES_PLUGIN,
  SPLASH_SCREEN_PLUGIN,
  FONT_PLUGIN,
  ['expo-sqlite', { useSQLCipher: true }],
  ['expo-secure-store', { faceIDPermission: false }],
  ['expo-localization', { supportedLocales: ['en', 'ja'] }],
  ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
  ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
  'react-native-quick-crypto',
  'expo-iap',
  ADS_PLUGIN,
  ...HEALTH_PLUGINS,
  ...SENTRY_PLUGINS,
];
