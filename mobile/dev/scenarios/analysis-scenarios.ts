import type { PlusCardId } from '../../src/domain/card-configs';
import type { PeriodSize } from '../../src/domain/period';
import { seedRecords } from '../seeds/seed-records';
import { buildSteadyHistory, type SteadyHistoryOptions } from '../seeds/steady-history';
import { setUpPlus } from './account-set-ups';
import { combineSetUps, createVisibleCardsSetUp, setUpSparseWeek, type SetUp } from './analysis-set-ups';
import type { Scenario, ScenariosByName } from './scenario';
import { setUpDemo, setUpExtremeValues, setUpNewUser } from './set-ups';

const ESTIMATE_CARD_IDS: PlusCardId[] = ['weightOutlook', 'expenditureEstimate'];
const COMPARISON_CARD_IDS: PlusCardId[] = ['periodComparison', 'weekdayComparison', 'balanceAndWeight'];
const ALL_CARD_IDS: PlusCardId[] = [...ESTIMATE_CARD_IDS, ...COMPARISON_CARD_IDS, 'referenceValues'];

function buildPlusScenario(setUpRecords: SetUp, cardIds: PlusCardId[], size: PeriodSize = 'week'): Scenario {
  return {
    setUp: combineSetUps(setUpRecords, createVisibleCardsSetUp(cardIds), setUpPlus),
    listSteps: (t) => [{ press: t('common.tabs.trends') }, { press: t(`trends.period.sizes.${size}`) }],
  };
}

function buildEstimateScenario(options: SteadyHistoryOptions): Scenario {
  return buildPlusScenario(
    ({ database }) => seedRecords(database, buildSteadyHistory(options)),
    ESTIMATE_CARD_IDS,
  );
}

export const ANALYSIS_SCENARIOS: ScenariosByName = {
  'analysis-locked': {
    setUp: combineSetUps(setUpNewUser, createVisibleCardsSetUp(ALL_CARD_IDS)),
    listSteps: (t) => [{ press: t('common.tabs.trends') }],
  },
  'analysis-empty': buildPlusScenario(setUpNewUser, [...COMPARISON_CARD_IDS, 'referenceValues']),
  'analysis-extreme': buildPlusScenario(setUpExtremeValues, ['balanceAndWeight', 'referenceValues']),
  'analysis-estimates': buildPlusScenario(setUpDemo, [...ESTIMATE_CARD_IDS, 'referenceValues'], 'quarter'),
  'analysis-too-few-records': buildEstimateScenario({ kgPerWeek: -0.3, dayCount: 5 }),
  'analysis-implausible-intake': buildEstimateScenario({ kgPerWeek: 0.3, intakeKcal: 250 }),
  'outlook-late-target': buildEstimateScenario({ kgPerWeek: -0.3, targetWeightKg: 60 }),
  'outlook-distant': buildEstimateScenario({ kgPerWeek: -0.1, targetWeightKg: 58 }),
  'outlook-steady': buildEstimateScenario({ kgPerWeek: 0 }),
  'outlook-diverging': buildEstimateScenario({ kgPerWeek: 0.2 }),
  'outlook-reached': buildEstimateScenario({ kgPerWeek: -0.2, targetWeightKg: 70.5 }),
  'outlook-stale': buildEstimateScenario({ kgPerWeek: -0.3, endDate: '2026-12-20' }),
  'comparisons-week': buildPlusScenario(setUpDemo, COMPARISON_CARD_IDS),
  'comparisons-month': buildPlusScenario(setUpDemo, COMPARISON_CARD_IDS, 'month'),
  'comparisons-weekday-and-weight': buildPlusScenario(setUpDemo, ['weekdayComparison', 'balanceAndWeight']),
  'reference-values': buildPlusScenario(setUpDemo, ['referenceValues'], 'month'),
  'reference-values-low-coverage': buildPlusScenario(setUpSparseWeek, ['referenceValues']),
};
