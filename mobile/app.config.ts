// Lets Expo's config loader import the TypeScript files below.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { FONT_PLUGIN } from './config/font-plugin';

const APPLICATION_ID = 'app.caloriebalance.tracker';

const config: ExpoConfig = {
  name: 'Calorie Balance',
  slug: 'calorie-balance',
  version: '1.0.0',
  scheme: 'caloriebalance',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID },
  plugins: [
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    FONT_PLUGIN,
  ],
};

export default config;
