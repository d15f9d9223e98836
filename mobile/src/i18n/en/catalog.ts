import { common } from './common';
import { entry } from './entry';
import { fields } from './fields';
import { home } from './home';
import { onboarding } from './onboarding';
import { recovery } from './recovery';
import { savedItems } from './saved-items';
import { settings } from './settings';
import { timeline } from './timeline';

export const en = { common, entry, fields, home, onboarding, recovery, savedItems, settings, timeline };
