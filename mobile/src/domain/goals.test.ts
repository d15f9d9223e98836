import { buildGoals } from '../../dev/seeds/builders';
import {
  buildInitialGoals,
  calculateExpenditureGoal,
  findGoalsForDate,
  isBalanceGoalMet,
  isTargetWeightReached,
} from './goals';

const GOAL_HISTORY = [
  buildGoals({ effectiveDate: '2027-01-01', intakeKcal: 2000 }),
  buildGoals({ effectiveDate: '2027-01-14', intakeKcal: 1800 }),
];

it.each([
  ['2026-06-01', 2000],
  ['2027-01-13', 2000],
  ['2027-01-14', 1800],
])('applies on %s an intake goal of %i', (localDate, expectedKcal) => {
  expect(findGoalsForDate(GOAL_HISTORY, localDate).intakeKcal).toBe(expectedKcal);
});

it('calculates the expenditure goal as the intake goal minus the balance goal', () => {
  expect(calculateExpenditureGoal({ intakeKcal: 1900, balanceKcal: -300 })).toBe(2200);
});

it.each([
  [-300, -300, true],
  [-299, -300, false],
  [300, 300, true],
  [299, 300, false],
  [100, 0, true],
  [-100, 0, true],
  [-101, 0, false],
])('a balance of %i against a goal of %i is met: %s', (balanceKcal, goalKcal, expectedResult) => {
  expect(isBalanceGoalMet(balanceKcal, goalKcal)).toBe(expectedResult);
});

it.each([
  [78, 80, 76.4, false],
  [78, 80, 80.2, true],
  [78, 70, 69.9, true],
  [78, 70, 70.1, false],
  [70, 70, 70.3, true],
  [70, 70, 68, false],
])(
  'from %d kg toward %d kg, %d kg is reached: %s',
  (startWeightKg, targetWeightKg, weightKg, expectedResult) => {
    expect(isTargetWeightReached(weightKg, buildGoals({ startWeightKg, targetWeightKg }))).toBe(
      expectedResult,
    );
  },
);

it('fills the goals that onboarding does not ask for with defaults', () => {
  const chosenGoals = {
    effectiveDate: '2027-01-14',
    intakeKcal: 1600,
    balanceKcal: 0,
    targetWeightKg: 55,
    startWeightKg: null,
  };

  expect(buildInitialGoals('female', chosenGoals)).toMatchObject({
    proteinPercent: 18,
    fatPercent: 25,
    carbPercent: 57,
    saltG: 6.5,
    stepCount: 8000,
    sleepMinutes: 420,
    waterMl: 2000,
    bodyFatPercent: null,
  });
});
