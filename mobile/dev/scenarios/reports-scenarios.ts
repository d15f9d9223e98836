import type { TFunction } from 'i18next';
import { setUpPlus } from './account-set-ups';
import { combineSetUps, setUpSparseWeek } from './analysis-set-ups';
import type { ScenariosByName, ScenarioStep } from './scenario';
import { setUpDemo, setUpDemoDay, setUpExtremeValues, setUpNewUser } from './set-ups';
import { setUpExcludedDay } from './trends-set-ups';

type ReportSize = 'day' | 'week' | 'month';

function listCurrentSteps(t: TFunction, size: ReportSize = 'week'): ScenarioStep[] {
  return [{ press: t('common.tabs.reports') }, { press: t(`reports.sizes.${size}`) }];
}

function listPreviousSteps(t: TFunction, size: ReportSize = 'week'): ScenarioStep[] {
  return [...listCurrentSteps(t, size), { press: t('trends.period.previous') }];
}

export const REPORTS_SCENARIOS: ScenariosByName = {
  'report-daily': { setUp: setUpDemo, listSteps: (t) => listPreviousSteps(t, 'day') },
  'report-daily-details': {
    setUp: setUpDemo,
    listSteps: (t) => [...listPreviousSteps(t, 'day'), { scrollTo: t('reports.totals.title') }],
  },
  'report-today': { setUp: setUpDemo, listSteps: (t) => listCurrentSteps(t, 'day') },
  'report-weekly': { setUp: setUpDemo, listSteps: (t) => listPreviousSteps(t) },
  'report-monthly': { setUp: setUpDemo, listSteps: (t) => listPreviousSteps(t, 'month') },
  'report-details': {
    setUp: combineSetUps(setUpDemo, setUpPlus),
    listSteps: (t) => [...listPreviousSteps(t), { scrollTo: t('reports.body.title') }],
  },
  'report-weekly-plus': { setUp: combineSetUps(setUpDemo, setUpPlus), listSteps: (t) => listCurrentSteps(t) },
  'report-monthly-plus': {
    setUp: combineSetUps(setUpDemo, setUpPlus),
    listSteps: (t) => listPreviousSteps(t, 'month'),
  },
  'report-first-day': {
    setUp: combineSetUps(setUpDemoDay, setUpPlus),
    listSteps: (t) => listCurrentSteps(t),
  },
  'report-sparse': { setUp: setUpSparseWeek, listSteps: (t) => listCurrentSteps(t) },
  'report-not-allowed': {
    setUp: setUpSparseWeek,
    listSteps: (t) => [...listCurrentSteps(t), { scrollTo: t('reports.body.title') }],
  },
  'report-revoked': {
    setUp: combineSetUps(setUpDemo, ({ services }) => services.healthStore.denyMetrics(['steps'])),
    listSteps: (t) => [...listCurrentSteps(t), { scrollTo: t('reports.body.title') }],
  },
  'report-empty': { setUp: setUpNewUser, listSteps: (t) => listCurrentSteps(t) },
  'report-excluded': { setUp: setUpExcludedDay, listSteps: (t) => listCurrentSteps(t, 'day') },
  'report-extreme': { setUp: setUpExtremeValues, listSteps: (t) => listCurrentSteps(t) },
  'report-daily-extreme': { setUp: setUpExtremeValues, listSteps: (t) => listPreviousSteps(t, 'day') },
  'report-share': {
    setUp: setUpDemo,
    listSteps: (t) => [...listPreviousSteps(t), { press: t('reports.share') }],
  },
};
