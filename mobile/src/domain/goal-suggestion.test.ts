import fc from 'fast-check';
import { buildHealthDay, buildProfile } from '../../dev/seeds/builders';
import {
  calculateExpectedExpenditure,
  deriveBalanceGoal,
  findDeficitRestriction,
  suggestGoals,
} from './goal-suggestion';
import { isBalanceGoalMet } from './goals';

const kcalArbitrary = fc.integer({ min: 900, max: 4500 });

it.each([
  ['male', 2130, -300, { intakeKcal: 1800, balanceKcal: -300 }],
  ['male', 2110, 300, { intakeKcal: 2450, balanceKcal: 300 }],
  ['male', 2130, 0, { intakeKcal: 2150, balanceKcal: 0 }],
  ['male', 1800, -500, { intakeKcal: 1500, balanceKcal: -300 }],
  ['female', 1450, -500, { intakeKcal: 1200, balanceKcal: -250 }],
] as const)(
  'suggests for a %s who burns %i with a goal of %i: %j',
  (sex, expenditureKcal, balanceKcal, expectedSuggestion) => {
    expect(suggestGoals(sex, expenditureKcal, balanceKcal)).toEqual(expectedSuggestion);
  },
);

it('suggests an intake that meets the suggested balance goal', () => {
  fc.assert(
    fc.property(
      kcalArbitrary,
      fc.constantFrom(-500, -300, -150, 0, 150, 500),
      (expenditureKcal, goalKcal) => {
        const { intakeKcal, balanceKcal } = suggestGoals('male', expenditureKcal, goalKcal);
        expect(isBalanceGoalMet(intakeKcal - expenditureKcal, balanceKcal)).toBe(true);
      },
    ),
    { seed: 1 },
  );
});

it('derives from a typed intake a balance goal that this intake meets', () => {
  fc.assert(
    fc.property(kcalArbitrary, kcalArbitrary, (expenditureKcal, intakeKcal) => {
      const goalKcal = deriveBalanceGoal(
        intakeKcal,
        expenditureKcal,
        suggestGoals('male', expenditureKcal, -300),
      );
      expect(isBalanceGoalMet(intakeKcal - expenditureKcal, goalKcal)).toBe(true);
    }),
    { seed: 2 },
  );
});

it.each([
  [6, 2100],
  [7, 1900],
])('with %i days of health active energy expects %i kcal', (dayCount, expectedKcal) => {
  const healthDays = Array(dayCount).fill(buildHealthDay({ restingKcal: 1600, activeKcal: 300 }));

  expect(calculateExpectedExpenditure(healthDays, 1500)).toBe(expectedKcal);
});

it('expects the basal rate on days whose resting energy was last read at 18:00', () => {
  const syncedAt = new Date('2027-01-13T18:00').getTime();
  const healthDay = buildHealthDay({ localDate: '2027-01-13', restingKcal: 1200, activeKcal: 300, syncedAt });

  expect(calculateExpectedExpenditure(Array(7).fill(healthDay), 1500)).toBe(1800);
});

it.each([
  [2010, 60, 'minor'],
  [1987, 53, 'lowTargetBmi'],
  [1987, 54, null],
])(
  'born in %i with a target of %i kg has the restriction %s',
  (birthYear, targetWeightKg, expectedRestriction) => {
    expect(
      findDeficitRestriction(buildProfile({ birthYear, heightCm: 170 }), targetWeightKg, '2027-01-14'),
    ).toBe(expectedRestriction);
  },
);
