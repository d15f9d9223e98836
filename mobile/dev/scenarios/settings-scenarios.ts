import type { TFunction } from 'i18next';
import { getDemoFood } from '../seeds/demo-menu';
import type { ScenariosByName, ScenarioStep } from './scenario';
import { setUpDemoDay, setUpExtremeValues, setUpNewUser } from './set-ups';

/** Opens Settings and then the row with `rowTitle`. */
export function listSettingsSteps(t: TFunction, rowTitle: string): ScenarioStep[] {
  return [{ press: t('settings.title') }, { press: rowTitle }];
}

export const SETTINGS_SCENARIOS: ScenariosByName = {
  settings: { setUp: setUpDemoDay, listSteps: (t) => [{ press: t('settings.title') }] },
  'settings-goals': { setUp: setUpDemoDay, listSteps: (t) => listSettingsSteps(t, t('settings.rows.goals')) },
  'settings-goals-invalid': {
    setUp: setUpExtremeValues,
    listSteps: (t) => [
      ...listSettingsSteps(t, t('settings.rows.goals')),
      { fill: t('fields.numbers.proteinPercent.label'), text: '30' },
      { press: t('common.save') },
    ],
  },
  'settings-meal-times': {
    setUp: setUpDemoDay,
    listSteps: (t) => listSettingsSteps(t, t('settings.rows.mealTimes')),
  },
  'settings-appearance': {
    setUp: setUpDemoDay,
    listSteps: (t) => listSettingsSteps(t, t('settings.rows.appearance')),
  },
  'settings-language': {
    setUp: setUpDemoDay,
    listSteps: (t) => listSettingsSteps(t, t('settings.rows.languageAndUnits')),
  },
  'settings-disclaimer': {
    setUp: setUpDemoDay,
    listSteps: (t) => listSettingsSteps(t, t('settings.rows.disclaimer')),
  },
  'saved-items': { setUp: setUpDemoDay, listSteps: (t) => listSettingsSteps(t, t('savedItems.title')) },
  'saved-items-empty': { setUp: setUpNewUser, listSteps: (t) => listSettingsSteps(t, t('savedItems.title')) },
  'saved-item-editor': {
    setUp: setUpDemoDay,
    listSteps: (t, language) => [
      ...listSettingsSteps(t, t('savedItems.title')),
      { press: getDemoFood('salmon', language).name },
    ],
  },
};
