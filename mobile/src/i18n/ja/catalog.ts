import type { en } from '../en/catalog';
import { common } from './common';
import { entry } from './entry';
import { fields } from './fields';
import { home } from './home';
import { onboarding } from './onboarding';
import { recovery } from './recovery';
import { savedItems } from './saved-items';
import { settings } from './settings';
import { timeline } from './timeline';

// Hermes has no Intl.PluralRules, so i18next looks up `_one` keys in Japanese too.
export const ja: typeof en = {
  common,
  entry,
  fields,
  home,
  onboarding,
  recovery,
  savedItems,
  settings,
  timeline,
};
