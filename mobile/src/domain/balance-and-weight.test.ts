import { range } from 'es-toolkit/math';
import { TODAY } from '../../dev/seeds/builders';
import { buildBalanceDays, buildDailySummaries } from '../../test/daily-summary-builders';
import { analyzeBalanceAndWeight, getBalanceAndWeightRange } from './balance-and-weight';
import { getPeriod } from './period';

function buildFiveWeeks(balanceKcal: number, kgPerWeek: number) {
  return buildDailySummaries(
    '2026-12-07',
    range(35).map((dayIndex) => ({ balanceKcal, weightKg: 70 + (kgPerWeek * dayIndex) / 7 })),
  );
}

describe('getBalanceAndWeightRange', () => {
  it.each([
    ['week', '2027-01-04', '2026-12-07', '2027-01-10'],
    ['month', '2026-12-01', '2026-11-23', '2027-01-03'],
    ['year', '2026-01-01', '2026-09-21', '2027-01-03'],
  ] as const)('covers the %s of %s from %s to %s', (size, localDate, startDate, endDate) => {
    expect(getBalanceAndWeightRange(getPeriod(size, localDate), TODAY)).toEqual({ startDate, endDate });
  });
});

describe('analyzeBalanceAndWeight', () => {
  it('pairs the total balance of a week with the change in average weight', () => {
    const { weeks } = analyzeBalanceAndWeight(buildFiveWeeks(-550, -0.5));

    expect(weeks[0]).toMatchObject({
      startDate: '2026-12-14',
      balance: { total: -3850 },
      weightChangeKg: expect.closeTo(-0.5),
    });
  });

  it.each([
    [-0.4, 'matching'],
    [0, 'higher'],
    [-1, 'lower'],
  ])('judges %d kg a week at -550 kcal a day as %s', (kgPerWeek, verdict) => {
    expect(analyzeBalanceAndWeight(buildFiveWeeks(-550, kgPerWeek)).agreement).toMatchObject({
      expectedKgPerWeek: -0.5,
      verdict,
    });
  });

  it('gives no verdict without weights', () => {
    const days = buildBalanceDays(
      '2026-12-07',
      range(35).map(() => -300),
    );

    expect(analyzeBalanceAndWeight(days).agreement).toBeNull();
  });
});
