import { TODAY } from '../../dev/seeds/builders';
import { buildBalanceDays } from '../../test/daily-summary-builders';
import { buildPeriodData } from './chart-buckets';
import { getLeadingRange, listMovingWindows } from './moving-average';
import { getPeriod } from './period';

it('returns seven calendar days for each day before today', () => {
  const period = getPeriod('week', TODAY);
  const data = buildPeriodData(period, buildBalanceDays(period.startDate, [0, null, 0, 0]));
  const leadingSummaries = buildBalanceDays(getLeadingRange(period).startDate, [0, 0, null, 0, 0, 0]);

  const windows = listMovingWindows(data, leadingSummaries);

  expect(windows.map(({ days }) => [days[0]?.localDate, days.at(-1)?.localDate])).toEqual([
    ['2027-01-05', '2027-01-11'],
    ['2027-01-06', '2027-01-12'],
    ['2027-01-07', '2027-01-13'],
  ]);
});
