import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, AppState, Linking } from 'react-native';
import type { Language } from '../domain/settings';
import type { Device } from '../services/device';

function getLanguage(): Language {
  const languageCodes = getLocales().map(({ languageCode }) => languageCode);
  return languageCodes.find((code) => code === 'en' || code === 'ja') ?? 'en';
}

function getTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

export function createExpoDevice(): Device {
  // Hermes caches the UTC offset for the life of its runtime, and React Native does not reset that
  // cache (facebook/hermes#1751).
  const runtimeTimeZone = getTimeZone();
  return {
    getLanguage,
    getTimeZone,
    isTimeZoneStale: () => getTimeZone() !== runtimeTimeZone,
    reloadApp: () => void reloadAppAsync(),
    generateId: randomUUID,
    subscribeToForeground,
    setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
    hideSplashScreen: SplashScreen.hide,
    openUrl: (url) => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),
  };
}
