import { memoize } from 'es-toolkit/function';
import type { TFunction } from 'i18next';
import { getSettings } from '../database/settings';
import { resolveLanguage } from '../domain/settings';
import { createI18n } from '../i18n/create-i18n';
import { createFormatters, type Formatters } from '../i18n/formatters';
import type { AppDependencies } from '../services/services';

export interface Localization extends Formatters {
  t: TFunction;
}

const getI18n = memoize(createI18n);

/** Returns the user's language and units for text that is built outside React. */
export function getLocalization({
  database,
  device,
}: Pick<AppDependencies, 'database' | 'device'>): Localization {
  const settings = getSettings(database);
  const language = resolveLanguage(settings, device.getLanguage());
  return { t: getI18n(language).t, ...createFormatters(language, settings.weightUnit) };
}
