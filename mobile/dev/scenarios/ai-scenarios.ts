import type { ParseKeys, TFunction } from 'i18next';
import type { Language } from '../../src/domain/settings';
import { buildRejection } from '../fakes/fake-ai-client';
import { getDemoExercise } from '../seeds/demo-menu';
import { createAiSetUp, type AiState } from './ai-set-ups';
import type { Scenario, ScenariosByName, ScenarioStep } from './scenario';
import { setUpDemo, setUpDemoDay } from './set-ups';

function listOpenSteps(t: TFunction): ScenarioStep[] {
  return [{ press: t('entry.addTitle') }, { press: t('ai.estimateWithAi') }];
}

function listNameSteps(t: TFunction): ScenarioStep[] {
  return [
    { press: t('entry.addTitle') },
    { fill: t('fields.name'), text: t('ai.meal.examples.beefBowl') },
    { press: t('ai.estimateWithAi') },
  ];
}

function listPhotoSteps(t: TFunction): ScenarioStep[] {
  return [{ press: t('entry.addTitle') }, { press: t('ai.meal.takePhoto') }, { waitFor: t('ai.meal.title') }];
}

function listExerciseSteps(t: TFunction, language: Language): ScenarioStep[] {
  return [
    { press: t('entry.addTitle') },
    { press: t('common.entryKinds.exercise') },
    { fill: t('fields.name'), text: getDemoExercise('jogging', language).name },
    { fill: t('fields.numbers.durationMinutes.label'), text: '30' },
    { press: t('ai.estimateWithAi') },
  ];
}

function buildScenario(state: AiState, listSteps: Scenario['listSteps'] = listNameSteps): Scenario {
  return { setUp: createAiSetUp(state), listSteps };
}

function buildReportScenario(state: AiState, cardTitleKey: ParseKeys): Scenario {
  return buildScenario({ setUpRecords: setUpDemo, ...state }, (t) => [
    { press: t('common.tabs.reports') },
    { press: t('ai.report.run') },
    { scrollTo: t(cardTitleKey) },
  ]);
}

export const AI_SCENARIOS: ScenariosByName = {
  offline: buildScenario({ isOnline: false }),
  'ai-consent': {
    setUp: setUpDemoDay,
    listSteps: (t) => [...listNameSteps(t), { waitFor: t('ai.meal.title') }, { press: t('ai.meal.run') }],
  },
  'estimate-empty': buildScenario({}, listOpenSteps),
  estimate: buildScenario({}),
  'estimate-comment': buildScenario({}, (t) => [
    ...listNameSteps(t),
    { press: t('ai.meal.quickComments.large') },
  ]),
  'estimate-edited': buildScenario({}, (t) => [
    ...listNameSteps(t),
    { waitFor: t('ai.meal.commentTitle') },
    { fill: t('ai.meal.description'), text: t('ai.meal.examples.ramen') },
  ]),
  'estimate-too-long': buildScenario({}, (t) => [
    ...listOpenSteps(t),
    { fill: t('ai.meal.description'), text: t('ai.meal.examples.ramen').repeat(100) },
  ]),
  'estimate-photo': buildScenario({}, listPhotoSteps),
  'estimate-sources': buildScenario({ hasPlus: true }),
  'estimate-points': buildScenario({ hasPlus: true, usedCount: 50, points: 120 }),
  'estimate-pending': buildScenario({ failure: 'stalled' }, listPhotoSteps),
  'estimate-cancelled': buildScenario({ failure: 'stalled' }, (t) => [
    ...listNameSteps(t),
    { press: t('common.cancel') },
  ]),
  'estimate-limit': buildScenario({ usedCount: 5 }),
  'estimate-limit-plus': buildScenario({ hasPlus: true, usedCount: 50 }),
  'estimate-timeout': buildScenario({ failure: buildRejection('deadline_exceeded') }),
  'estimate-unreachable': buildScenario({ failure: { reason: 'offline' } }),
  'estimate-server-error': buildScenario({ failure: buildRejection('provider_unavailable') }),
  'estimate-in-progress': buildScenario({ failure: buildRejection('request_in_progress') }),
  'estimate-rate-limited': buildScenario({ failure: buildRejection('too_many_attempts') }),
  'estimate-failed': buildScenario({ failure: { reason: 'invalidResponse' } }),
  'estimate-no-food': buildScenario({ failure: buildRejection('no_food_found') }, listPhotoSteps),
  'estimate-camera-denied': buildScenario(
    { photoResult: { status: 'failed', reason: 'cameraDenied' } },
    listPhotoSteps,
  ),
  'estimate-photo-unreadable': buildScenario(
    { photoResult: { status: 'failed', reason: 'photoUnreadable' } },
    listPhotoSteps,
  ),
  'estimate-exercise': buildScenario({}, listExerciseSteps),
  'estimate-exercise-pending': buildScenario({ failure: 'stalled' }, listExerciseSteps),
  'estimate-exercise-limit': buildScenario({ usedCount: 5 }, listExerciseSteps),
  'estimate-exercise-offline': buildScenario({ isOnline: false }, (t) => [
    { press: t('entry.addTitle') },
    { press: t('common.entryKinds.exercise') },
  ]),
  'ai-summary': buildReportScenario({}, 'ai.report.title'),
  'ai-summary-outdated': buildScenario({ setUpRecords: setUpDemo }, (t) => [
    { press: t('common.tabs.reports') },
    { press: t('ai.report.run') },
    { press: t('entry.addTitle') },
    { fill: t('fields.name'), text: t('ai.meal.examples.ramen') },
    { fill: t('fields.numbers.mealKcal.label'), text: '550' },
    { press: t('common.save') },
    { scrollTo: t('ai.report.title') },
  ]),
  'ai-summary-pending': buildReportScenario({ failure: 'stalled' }, 'ai.report.pending'),
  'ai-summary-failed': buildReportScenario(
    { failure: buildRejection('provider_unavailable') },
    'ai.failures.serverError.title',
  ),
  'ai-summary-offline': buildScenario({ setUpRecords: setUpDemo, isOnline: false }, (t) => [
    { press: t('common.tabs.reports') },
    { scrollTo: t('ai.report.title') },
  ]),
};
