// Lets Expo's config loader import the TypeScript files below.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { BLOCKED_ANDROID_PERMISSIONS } from './config/blocked-permissions';
import { HEALTH_ANDROID_PERMISSIONS } from './config/health-config';
import { LOCALES, SYSTEM_TEXTS } from './config/locales';
import { PLUGINS } from './config/plugins';
import { PRIVACY_MANIFEST } from './config/privacy-manifest';
import { assertReleaseSettings } from './config/release-settings';
import { COLORS } from './src/ui/theme';

assertReleaseSettings(process.env);

const APPLICATION_ID = 'app.caloriebalance.tracker';

const config: ExpoConfig = {
  name: SYSTEM_TEXTS.en.appName,
  slug: 'calorie-balance',
  version: '1.0.0',
  scheme: 'caloriebalance',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: COLORS.light.primary,
  icon: './assets/icon.png',
  locales: LOCALES,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png', tinted: './assets/icon-tinted.png' },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // The share sheet's Save Image action requires this key.
      NSPhotoLibraryAddUsageDescription: SYSTEM_TEXTS.en.saveImagePermission,
    },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: COLORS.light.surface,
    },
    // Auto Backup would upload the widget and reminder texts, which are unencrypted shared preferences.
    allowBackup: false,
    permissions: HEALTH_ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: PLUGINS,
};

export default config;
