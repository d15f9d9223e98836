import { range } from 'es-toolkit/math';
import { buildGoals } from '../../dev/seeds/builders';
import type { EnergyModel } from './expenditure-estimate';
import { findTargetWindow, forecastTarget, getMonthPart, projectWeight } from './weight-outlook';

/** A person of 80 kg who burns 2,400 kcal a day. */
function buildModel(intakeKcal: number): EnergyModel {
  return {
    state: {
      massKg: 80,
      massVariance: 0.04,
      expenditureKcal: 2400,
      expenditureVariance: 4900,
      massExpenditureCovariance: 0,
    },
    records: range(28).map(() => ({ intakeKcal, intakeVariance: 0, intakeStatus: 'logged', weightKg: null })),
  };
}

describe('projectWeight', () => {
  it.each([
    [0, 80],
    [7, 79.6],
    [365, 67],
    [36_500, 60],
  ])('slows a 440 kcal deficit by 22 kcal per kg: day %d is at %d kg', (dayCount, expectedKg) => {
    expect(projectWeight(buildModel(1960), dayCount).weightKg).toBeCloseTo(expectedKg, 1);
  });

  it.each([
    [0, 80.3],
    [28, 80.4],
    [84, 81.2],
  ])('widens the band: on day %d a steady 80 kg may be %d kg', (dayCount, expectedKg) => {
    expect(projectWeight(buildModel(2400), dayCount).upperKg).toBeCloseTo(expectedKg, 1);
  });
});

describe('forecastTarget', () => {
  it.each([
    {
      intakeKcal: 1960,
      targetWeightKg: 75,
      startWeightKg: 85,
      expected: { status: 'approaching', dayCount: 101 },
    },
    {
      intakeKcal: 2840,
      targetWeightKg: 85,
      startWeightKg: 78,
      expected: { status: 'approaching', dayCount: 101 },
    },
    { intakeKcal: 1960, targetWeightKg: 81, startWeightKg: 85, expected: { status: 'reached' } },
    { intakeKcal: 2390, targetWeightKg: 75, startWeightKg: 85, expected: { status: 'steady' } },
    { intakeKcal: 2700, targetWeightKg: 75, startWeightKg: 85, expected: { status: 'diverging' } },
    { intakeKcal: 2300, targetWeightKg: 75, startWeightKg: 85, expected: { status: 'distant' } },
    { intakeKcal: 2285, targetWeightKg: 75, startWeightKg: 85, expected: { status: 'distant' } },
  ])(
    'is $expected.status toward $targetWeightKg kg on $intakeKcal kcal',
    ({ intakeKcal, expected, ...goals }) => {
      expect(forecastTarget(buildModel(intakeKcal), buildGoals(goals))).toEqual(expected);
    },
  );
});

describe('findTargetWindow', () => {
  it.each([
    [1960, 75],
    [2840, 85],
  ])('surrounds the 101-day forecast on %d kcal toward %d kg', (intakeKcal, targetWeightKg) => {
    expect(findTargetWindow(buildModel(intakeKcal), targetWeightKg)).toEqual({
      firstDayCount: 77,
      lastDayCount: 168,
    });
  });

  it('has no end when the band includes never reaching the target', () => {
    expect(findTargetWindow(buildModel(2250), 75).lastDayCount).toBeNull();
  });
});

it.each([
  ['2027-03-10', 'early'],
  ['2027-03-11', 'middle'],
  ['2027-03-21', 'late'],
])('getMonthPart classifies %s as %s', (localDate, expectedPart) => {
  expect(getMonthPart(localDate)).toBe(expectedPart);
});
