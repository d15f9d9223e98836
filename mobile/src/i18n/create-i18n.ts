import { createInstance, type i18n } from 'i18next';
import type { Language } from '../domain/settings';
import { en } from './en/catalog';
import { ja } from './ja/catalog';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With bundled resources and initAsync off, init completes before it returns.
  void instance.init({
    lng: language,
    initAsync: false,
    resources: { en: { translation: en }, ja: { translation: ja } },
    // React Native renders text as text, so HTML escaping would only corrupt names.
    interpolation: { escapeValue: false },
  });
  return instance;
}
