import type { TFunction } from 'i18next';
import type { ScenariosByName, ScenarioStep } from './scenario';

export function listProfileSteps(t: TFunction, birthYear = '1987'): ScenarioStep[] {
  return [
    { press: t('onboarding.welcome.start') },
    { press: t('fields.sexes.male') },
    { fill: t('fields.numbers.birthYear.label'), text: birthYear },
    { fill: t('fields.numbers.heightCm.label'), text: '176' },
    { press: t('common.continue') },
  ];
}

export function listGoalSteps(t: TFunction, birthYear?: string): ScenarioStep[] {
  return [
    ...listProfileSteps(t, birthYear),
    { fill: t('fields.numbers.currentWeight.label'), text: '72.4' },
    { fill: t('fields.numbers.targetWeight.label'), text: '66.0' },
  ];
}

export const ONBOARDING_SCENARIOS: ScenariosByName = {
  welcome: {},
  'onboarding-profile': { listSteps: (t) => listProfileSteps(t).slice(0, -1) },
  'onboarding-profile-invalid': {
    listSteps: (t) => [{ press: t('onboarding.welcome.start') }, { press: t('common.continue') }],
  },
  'onboarding-goal-empty': { listSteps: (t) => listGoalSteps(t).slice(0, -2) },
  'onboarding-goal': { listSteps: (t) => listGoalSteps(t) },
  'onboarding-goal-minor': { listSteps: (t) => listGoalSteps(t, '2011') },
  'onboarding-goal-low': {
    listSteps: (t) => [...listGoalSteps(t), { fill: t('fields.numbers.intakeGoalKcal.label'), text: '1100' }],
  },
  'onboarding-meal-times': { listSteps: (t) => [...listGoalSteps(t), { press: t('common.continue') }] },
};
