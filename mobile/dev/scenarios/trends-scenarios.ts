import type { TFunction } from 'i18next';
import type { PeriodSize } from '../../src/domain/period';
import { setUpPlus } from './account-set-ups';
import { combineSetUps, createVisibleCardsSetUp } from './analysis-set-ups';
import type { Scenario, ScenariosByName, ScenarioStep } from './scenario';
import { setUpDemo, setUpDemoDay, setUpExtremeValues, setUpNewUser } from './set-ups';
import {
  setUpDeniedHealthData,
  setUpExcludedDay,
  setUpHiddenCards,
  setUpOutlier,
  setUpOverlays,
} from './trends-set-ups';

interface TrendsScenarioOptions extends Pick<Scenario, 'setUp'> {
  size?: PeriodSize;
  /** Pages back once, to a period that is complete. */
  isPrevious?: boolean;
  listFurtherSteps?: (t: TFunction) => ScenarioStep[];
}

function buildScenario({
  setUp = setUpDemo,
  size = 'week',
  isPrevious,
  listFurtherSteps,
}: TrendsScenarioOptions): Scenario {
  return {
    setUp,
    listSteps: (t) => [
      { press: t('common.tabs.trends') },
      { press: t(`trends.period.sizes.${size}`) },
      ...(isPrevious ? [{ press: t('trends.period.previous') }] : []),
      ...(listFurtherSteps?.(t) ?? []),
    ],
  };
}

function buildMenuStep(t: TFunction, metric: 'balance' | 'intake' | 'weight'): ScenarioStep {
  return { press: t('trends.menu.open', { title: t(`common.metrics.${metric}`) }) };
}

function listRunningTotalSteps(t: TFunction): ScenarioStep[] {
  return [{ press: t('trends.balance.showRunningTotal') }, { waitFor: t('trends.balance.goalTotal') }];
}

const LAST_MONTH = { size: 'month', isPrevious: true } as const;

const setUpEnergyCards = combineSetUps(
  setUpDemo,
  createVisibleCardsSetUp(['intake', 'expenditure']),
  setUpPlus,
);
const setUpHealthCards = combineSetUps(
  setUpDemo,
  createVisibleCardsSetUp(['steps', 'sleep', 'water']),
  setUpPlus,
);

export const TRENDS_SCENARIOS: ScenariosByName = {
  trends: buildScenario({}),
  'trends-today': buildScenario({ size: 'day' }),
  'trends-day': buildScenario({ size: 'day', isPrevious: true }),
  'trends-week': buildScenario({ isPrevious: true }),
  'trends-month': buildScenario(LAST_MONTH),
  'trends-quarter': buildScenario({ size: 'quarter', isPrevious: true }),
  'trends-year': buildScenario({ size: 'year', isPrevious: true }),
  'trends-running-total': buildScenario({ size: 'month', listFurtherSteps: listRunningTotalSteps }),
  'trends-running-total-year': buildScenario({
    setUp: setUpOverlays,
    size: 'year',
    isPrevious: true,
    listFurtherSteps: listRunningTotalSteps,
  }),
  'trends-nutrients': buildScenario({
    ...LAST_MONTH,
    listFurtherSteps: (t) => [{ scrollTo: t('trends.macronutrients.title') }],
  }),
  'trends-nutrients-week': buildScenario({
    listFurtherSteps: (t) => [{ scrollTo: t('trends.macronutrients.title') }],
  }),
  'trends-body-fat': buildScenario({
    ...LAST_MONTH,
    listFurtherSteps: (t) => [{ scrollTo: t('common.metrics.bodyFat') }],
  }),
  'trends-energy': buildScenario({ ...LAST_MONTH, setUp: setUpEnergyCards }),
  'trends-energy-day': buildScenario({ size: 'day', isPrevious: true, setUp: setUpEnergyCards }),
  'trends-health': buildScenario({ setUp: setUpHealthCards }),
  'trends-health-day': buildScenario({ size: 'day', isPrevious: true, setUp: setUpHealthCards }),
  'trends-overlays': buildScenario({ ...LAST_MONTH, setUp: setUpOverlays }),
  'trends-menu-locked': buildScenario({ listFurtherSteps: (t) => [buildMenuStep(t, 'balance')] }),
  'trends-menu-range': buildScenario({
    setUp: setUpOverlays,
    listFurtherSteps: (t) => [{ scrollTo: t('common.metrics.intake') }, buildMenuStep(t, 'intake')],
  }),
  'trends-menu-comparison': buildScenario({
    setUp: setUpOverlays,
    listFurtherSteps: (t) => [buildMenuStep(t, 'balance'), { press: t('analysis.titles.periodComparison') }],
  }),
  'trends-share': buildScenario({
    ...LAST_MONTH,
    listFurtherSteps: (t) => [buildMenuStep(t, 'balance'), { press: t('trends.share.title') }],
  }),
  'trends-share-failed': buildScenario({
    setUp(context) {
      setUpDemo(context);
      context.services.fileSharer.failNextShare();
    },
    listFurtherSteps: (t) => [
      buildMenuStep(t, 'weight'),
      { press: t('trends.share.title') },
      { press: t('trends.share.action') },
      { waitFor: t('trends.share.failed') },
    ],
  }),
  'trends-empty': buildScenario({ setUp: setUpNewUser }),
  'trends-one-point': buildScenario({ setUp: setUpDemoDay }),
  'trends-outlier': buildScenario({ setUp: setUpOutlier, size: 'month' }),
  'trends-extreme': buildScenario({ setUp: setUpExtremeValues }),
  'trends-excluded-day': buildScenario({ setUp: setUpExcludedDay, size: 'day' }),
  'trends-not-allowed': buildScenario({
    setUp: setUpDeniedHealthData,
    listFurtherSteps: (t) => [{ scrollTo: t('common.metrics.steps') }],
  }),
  'trends-all-hidden': buildScenario({ setUp: setUpHiddenCards }),
  'edit-cards': buildScenario({
    setUp: setUpDemoDay,
    listFurtherSteps: (t) => [{ press: t('trends.editCards.title') }],
  }),
};
