import type { TFunction } from 'i18next';
import { setDayExcluded } from '../../src/database/excluded-days';
import { buildMealEntry, TODAY } from '../seeds/builders';
import { getDemoFood } from '../seeds/demo-menu';
import { seedRecords } from '../seeds/seed-records';
import { addPlusPlan } from './analysis-set-ups';
import type { ScenarioContext, ScenariosByName, ScenarioStep } from './scenario';
import { setUpDemo, setUpDemoDay, setUpExtremeValues, setUpNewUser } from './set-ups';

type ReportSize = 'day' | 'week' | 'month';

function listCurrentSteps(t: TFunction, size: ReportSize = 'week'): ScenarioStep[] {
  return [{ press: t('common.tabs.reports') }, { press: t(`reports.sizes.${size}`) }];
}

function listPreviousSteps(t: TFunction, size: ReportSize = 'week'): ScenarioStep[] {
  return [...listCurrentSteps(t, size), { press: t('trends.period.previous') }];
}

/** One logged day on which a meal lacks nutrients, with steps switched off. */
function setUpSparseWeek({ database, language }: ScenarioContext): void {
  const localDate = '2027-01-12';
  seedRecords(database, {
    settings: { isStepsEnabled: false },
    meals: [
      buildMealEntry({ localDate, ...getDemoFood('bento', language) }),
      buildMealEntry({ localDate, slot: 'dinner', name: getDemoFood('pizza', language).name, kcal: 1700 }),
    ],
  });
}

function setUpExcludedDay(context: ScenarioContext): void {
  setUpDemoDay(context);
  setDayExcluded(context.database, TODAY, true);
}

export const REPORTS_SCENARIOS: ScenariosByName = {
  'report-daily': { setUp: setUpDemo, listSteps: (t) => listPreviousSteps(t, 'day') },
  'report-today': { setUp: setUpDemo, listSteps: (t) => listCurrentSteps(t, 'day') },
  'report-weekly': { setUp: setUpDemo, listSteps: (t) => listPreviousSteps(t) },
  'report-monthly': { setUp: setUpDemo, listSteps: (t) => listPreviousSteps(t, 'month') },
  'report-details': {
    setUp: addPlusPlan(setUpDemo),
    listSteps: (t) => [...listPreviousSteps(t), { scrollTo: t('reports.body.title') }],
  },
  'report-weekly-plus': { setUp: addPlusPlan(setUpDemo), listSteps: (t) => listCurrentSteps(t) },
  'report-monthly-plus': { setUp: addPlusPlan(setUpDemo), listSteps: (t) => listPreviousSteps(t, 'month') },
  'report-first-day': { setUp: addPlusPlan(setUpDemoDay), listSteps: (t) => listCurrentSteps(t) },
  'report-sparse': { setUp: setUpSparseWeek, listSteps: (t) => listCurrentSteps(t) },
  'report-empty': { setUp: setUpNewUser, listSteps: (t) => listCurrentSteps(t) },
  'report-excluded': { setUp: setUpExcludedDay, listSteps: (t) => listCurrentSteps(t, 'day') },
  'report-extreme': { setUp: setUpExtremeValues, listSteps: (t) => listCurrentSteps(t) },
  'report-daily-extreme': { setUp: setUpExtremeValues, listSteps: (t) => listPreviousSteps(t, 'day') },
  'report-share': {
    setUp: setUpDemo,
    listSteps: (t) => [...listPreviousSteps(t), { press: t('reports.share') }],
  },
};
