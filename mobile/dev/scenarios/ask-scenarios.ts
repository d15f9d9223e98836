import type { TFunction } from 'i18next';
import { getReportSummary } from '../../src/database/ai-summaries';
import { getPeriod } from '../../src/domain/period';
import { createI18n } from '../../src/i18n/create-i18n';
import { buildRejection } from '../fakes/fake-ai-client';
import { NOW } from '../seeds/builders';
import { seedThreads } from '../seeds/demo-threads';
import { createAiSetUp, type AiState } from './ai-set-ups';
import type { Scenario, ScenarioContext, ScenariosByName, ScenarioStep } from './scenario';
import { setUpDemo, setUpExtremeValues, setUpNewUser } from './set-ups';

/** Twelve threads. The latest has a report, the second is long and the third has no answer. */
function setUpThreads(context: ScenarioContext): void {
  const { database, language } = context;
  const { change, progress, success, salt, protein } = createI18n(language).t('ask.suggestions', {
    returnObjects: true,
  });
  const repeatQuestions = (length: number): string[] =>
    Array.from({ length }, () => [salt, protein, progress]).flat();
  setUpDemo(context);
  seedThreads(database, language, [
    { questions: [change], report: getReportSummary(database, getPeriod('week', '2027-01-04'), NOW) },
    { questions: repeatQuestions(20) },
    { questions: [success], isUnanswered: true },
    ...repeatQuestions(3).map((question) => ({ questions: [question] })),
  ]);
}

function buildScenario(state: AiState, listSteps: (t: TFunction) => ScenarioStep[] = () => []): Scenario {
  return {
    setUp: createAiSetUp({ setUpRecords: setUpDemo, ...state }),
    listSteps: (t) => [{ press: t('home.openAsk') }, ...listSteps(t)],
  };
}

function buildHistoryScenario(listSteps: (t: TFunction) => ScenarioStep[]): Scenario {
  return buildScenario({ setUpRecords: setUpThreads, usedCount: 3 }, (t) => [
    { press: t('ask.history.title') },
    ...listSteps(t),
  ]);
}

function listQuestionSteps(t: TFunction): ScenarioStep[] {
  return [{ press: t('ask.suggestions.salt') }];
}

function listSentDataSteps(t: TFunction): ScenarioStep[] {
  return [{ press: t('ai.sentData.recentDays', { dayCount: 28 }) }];
}

export const ASK_SCENARIOS: ScenariosByName = {
  ask: buildScenario({}),
  'ask-answer': buildScenario({}, listQuestionSteps),
  'ask-sources': buildScenario({ hasPlus: true }, listQuestionSteps),
  'ask-report': buildHistoryScenario((t) => [{ press: t('ask.suggestions.change') }]),
  'ask-long-thread': buildHistoryScenario((t) => [{ press: t('ask.suggestions.salt') }]),
  'ask-unanswered': buildHistoryScenario((t) => [{ press: t('ask.suggestions.success') }]),
  'ask-pending': buildScenario({ failure: 'stalled' }, listQuestionSteps),
  'ask-failed': buildScenario({ failure: buildRejection('deadline_exceeded') }, listQuestionSteps),
  'ask-refused': buildScenario({ failure: buildRejection('answer_refused') }, listQuestionSteps),
  'ask-limit': buildScenario({ usedCount: 5 }, listQuestionSteps),
  'ask-offline': buildScenario({ isOnline: false }),
  'ask-sent-data': buildScenario({}, listSentDataSteps),
  'ask-sent-data-exact': buildScenario({}, (t) => [
    ...listSentDataSteps(t),
    { press: t('ai.sentData.formats.json') },
  ]),
  'ask-sent-data-empty': buildScenario({ setUpRecords: setUpNewUser }, listSentDataSteps),
  'ask-sent-data-extreme': buildScenario({ setUpRecords: setUpExtremeValues }, listSentDataSteps),
  'ask-history': buildHistoryScenario(() => []),
  'ask-history-hidden': buildHistoryScenario((t) => [{ scrollTo: t('ai.limit.seePlus') }]),
  'ask-history-delete': buildHistoryScenario((t) => [
    { press: t('ask.history.deleteThread', { title: t('ask.suggestions.change') }) },
  ]),
  'ask-history-empty': buildScenario({}, (t) => [{ press: t('ask.history.title') }]),
};
