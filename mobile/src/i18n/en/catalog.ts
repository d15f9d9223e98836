import { ai } from './ai';
import { analysis } from './analysis';
import { ask } from './ask';
import { backup } from './backup';
import { common } from './common';
import { entry } from './entry';
import { fields } from './fields';
import { food } from './food';
import { health } from './health';
import { home } from './home';
import { importExport } from './import-export';
import { onboarding } from './onboarding';
import { plus } from './plus';
import { privacy } from './privacy';
import { recovery } from './recovery';
import { reminders } from './reminders';
import { reports } from './reports';
import { savedItems } from './saved-items';
import { settings } from './settings';
import { timeline } from './timeline';
import { trends } from './trends';
import { widget } from './widget';

export const en = {
  ai,
  analysis,
  ask,
  backup,
  common,
  entry,
  fields,
  food,
  health,
  home,
  importExport,
  onboarding,
  plus,
  privacy,
  recovery,
  reminders,
  reports,
  savedItems,
  settings,
  timeline,
  trends,
  widget,
};
