import { buildBalanceDays } from '../../test/daily-summary-builders';
import { buildPeriodData } from './chart-buckets';
import { getPeriod } from './period';
import { listRunningTotals } from './running-total';

it('adds neither a balance nor a goal for a day that is not logged', () => {
  const { buckets } = buildPeriodData(
    getPeriod('week', '2027-01-11'),
    buildBalanceDays('2027-01-11', [-500, null, 100]),
  );

  expect(listRunningTotals(buckets)).toMatchObject([
    { balanceKcal: -500, goalKcal: -300 },
    { balanceKcal: -500, goalKcal: -300 },
    { balanceKcal: -400, goalKcal: -600 },
  ]);
});
