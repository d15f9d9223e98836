import { buildPeriodData } from './chart-buckets';
import { getPeriod } from './period';

it.each([
  ['week', 7],
  ['month', 31],
  ['quarter', 14],
  ['year', 12],
] as const)('divides the %s of 2026-12-10 into %i buckets', (size, expectedCount) => {
  expect(buildPeriodData(getPeriod(size, '2026-12-10'), []).buckets).toHaveLength(expectedCount);
});

it('cuts the first and last weeks at the boundaries of a quarter', () => {
  const { buckets } = buildPeriodData(getPeriod('quarter', '2026-12-10'), []);

  expect([buckets[0], buckets.at(-1)]).toMatchObject([
    { startDate: '2026-10-01', endDate: '2026-10-04' },
    { startDate: '2026-12-28', endDate: '2026-12-31' },
  ]);
});
