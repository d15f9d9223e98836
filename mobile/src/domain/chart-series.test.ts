import { TODAY } from '../../dev/seeds/builders';
import { buildBalanceDays, buildDailySummaries } from '../../test/daily-summary-builders';
import { buildPeriodData } from './chart-buckets';
import { buildSeries } from './chart-series';
import { getPeriod } from './period';

it('gives each week of a quarter the daily average of its logged days', () => {
  const summaries = buildBalanceDays('2027-01-01', [-300, null, -100, 250]);

  const series = buildSeries(buildPeriodData(getPeriod('quarter', TODAY), summaries).buckets, 'balance');

  expect(series.slice(0, 3).map(({ statistics }) => statistics?.average)).toEqual([-200, 250, undefined]);
});

it('gives each day its own goal and continues the latest one', () => {
  const days = [2000, 2000, 1800, 1700].map((intakeKcal) => ({ goals: { intakeKcal } }));

  const { buckets } = buildPeriodData(getPeriod('week', TODAY), buildDailySummaries('2027-01-11', days));

  expect(buildSeries(buckets, 'intake').map(({ goal }) => goal)).toEqual([
    2000, 2000, 1800, 1700, 1700, 1700, 1700,
  ]);
});

it('averages a goal that changes inside a bucket', () => {
  const days = [2100, 1800, 1800].map((intakeKcal) => ({ goals: { intakeKcal } }));

  const { buckets } = buildPeriodData(getPeriod('quarter', TODAY), buildDailySummaries('2027-01-01', days));

  expect(buildSeries(buckets, 'intake')[0]?.goal).toBe(1900);
});
