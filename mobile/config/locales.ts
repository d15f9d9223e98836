import type { Language } from '../src/domain/settings';
import { common as english } from '../src/i18n/en/common';
import { common as japanese } from '../src/i18n/ja/common';
import { HEALTH_IOS_STRINGS } from './health-config';

/** Text that the operating system shows, in the phone's language. */
export const SYSTEM_TEXTS = {
  en: {
    appName: english.appName,
    cameraPermission: 'Take a photo of a meal to estimate it, or scan a barcode.',
    photosPermission: 'Choose a photo of a meal to estimate its calories.',
    saveImagePermission: 'Save a chart or a report to your photos.',
  },
  ja: {
    appName: japanese.appName,
    cameraPermission: '食事の写真からカロリーを推定したり、バーコードを読み取ったりするために使用します。',
    photosPermission: 'カロリーを推定する食事の写真を選ぶために使用します。',
    saveImagePermission: 'グラフやレポートの画像を保存するために使用します。',
  },
};

function buildLocale(language: Language): Record<'ios' | 'android', Record<string, string>> {
  const texts = SYSTEM_TEXTS[language];
  return {
    ios: {
      CFBundleDisplayName: texts.appName,
      NSCameraUsageDescription: texts.cameraPermission,
      NSPhotoLibraryUsageDescription: texts.photosPermission,
      NSPhotoLibraryAddUsageDescription: texts.saveImagePermission,
      ...HEALTH_IOS_STRINGS[language],
    },
    android: { app_name: texts.appName },
  };
}

export const LOCALES = { en: buildLocale('en'), ja: buildLocale('ja') };
