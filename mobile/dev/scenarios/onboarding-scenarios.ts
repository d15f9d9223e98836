import type { TFunction } from 'i18next';
import type { Scenario, ScenariosByName, ScenarioStep } from './scenario';
import { setUpFirstLaunch } from './set-ups';

function listProfileSteps(t: TFunction, birthYear = '1987'): ScenarioStep[] {
  return [
    { press: t('onboarding.welcome.start') },
    { press: t('fields.sexes.male') },
    { fill: t('fields.numbers.birthYear.label'), text: birthYear },
    { fill: t('fields.numbers.heightCm.label'), text: '176' },
    { press: t('common.continue') },
  ];
}

function listGoalSteps(t: TFunction, birthYear?: string): ScenarioStep[] {
  return [
    ...listProfileSteps(t, birthYear),
    { press: t('health.onboarding.skip') },
    { fill: t('fields.numbers.currentWeight.label'), text: '72.4' },
    { fill: t('fields.numbers.targetWeight.label'), text: '66.0' },
  ];
}

function buildFirstLaunchScenario(listSteps?: (t: TFunction) => ScenarioStep[]): Scenario {
  return { setUp: setUpFirstLaunch, listSteps };
}

export const ONBOARDING_SCENARIOS: ScenariosByName = {
  welcome: buildFirstLaunchScenario(),
  'onboarding-profile': buildFirstLaunchScenario((t) => listProfileSteps(t).slice(0, -1)),
  'onboarding-profile-invalid': buildFirstLaunchScenario((t) => [
    { press: t('onboarding.welcome.start') },
    { press: t('common.continue') },
  ]),
  'onboarding-health': buildFirstLaunchScenario((t) => listProfileSteps(t)),
  'onboarding-health-update-required': {
    setUp: ({ services }) => services.healthStore.setAvailability('updateRequired'),
    listSteps: (t) => listProfileSteps(t),
  },
  'onboarding-goal-empty': buildFirstLaunchScenario((t) => listGoalSteps(t).slice(0, -2)),
  'onboarding-goal': buildFirstLaunchScenario((t) => listGoalSteps(t)),
  'onboarding-goal-from-health': buildFirstLaunchScenario((t) => [
    ...listProfileSteps(t),
    { press: t('health.connect') },
    { fill: t('fields.numbers.targetWeight.label'), text: '66.0' },
  ]),
  'onboarding-goal-minor': buildFirstLaunchScenario((t) => listGoalSteps(t, '2011')),
  'onboarding-goal-low': buildFirstLaunchScenario((t) => [
    ...listGoalSteps(t),
    { fill: t('fields.numbers.intakeGoalKcal.label'), text: '1100' },
  ]),
  'onboarding-meal-times': buildFirstLaunchScenario((t) => [
    ...listGoalSteps(t),
    { press: t('common.continue') },
  ]),
};
