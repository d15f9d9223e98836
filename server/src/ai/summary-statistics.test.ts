import { expect, it } from 'vitest';
import { calculateSummaryStatistics } from './summary-statistics';

const LOGGED_DAY = { date: '2026-05-30', intakeKcal: 2000, balanceKcal: -200 };

it.each([
  ['an unlogged day', { date: '2026-05-31', restingKcal: 1500 }],
  ['today', { date: '2026-05-31', isPartial: true, intakeKcal: 400, balanceKcal: -600 }],
])('excludes %s', (_description, day) => {
  expect(calculateSummaryStatistics([LOGGED_DAY, day])).toEqual({
    loggedDayCount: 1,
    averageIntakeKcal: 2000,
    averageBalanceKcal: -200,
  });
});

it('includes a day that was logged as 0 kcal', () => {
  const fastingDay = { date: '2026-05-31', intakeKcal: 0, balanceKcal: -2200 };

  expect(calculateSummaryStatistics([LOGGED_DAY, fastingDay]).averageIntakeKcal).toBe(1000);
});

it('has no averages without a logged day', () => {
  expect(calculateSummaryStatistics([])).toEqual({
    loggedDayCount: 0,
    averageIntakeKcal: null,
    averageBalanceKcal: null,
  });
});

it('rounds an average of -70.5 to -71, as the app does', () => {
  const statistics = calculateSummaryStatistics([
    { date: '2026-05-30', intakeKcal: 1850, balanceKcal: -70 },
    { date: '2026-05-31', intakeKcal: 1850, balanceKcal: -71 },
  ]);

  expect(statistics.averageBalanceKcal).toBe(-71);
});
