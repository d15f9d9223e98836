import { TODAY } from '../../dev/seeds/builders';
import { buildBalanceDays } from '../../test/daily-summary-builders';
import {
  compareWithSameWeekdays,
  getComparablePeriod,
  getComparedRanges,
  selectFourWeekComparison,
} from './comparisons';
import { calculateAverage } from './metrics';
import { getPeriod } from './period';

const THIS_WEEK = getPeriod('week', TODAY);
const FIVE_WEEKS = buildBalanceDays('2026-12-14', [
  ...[-100, -300, null, 0, 900, 900, 900],
  ...[-200, -300, null, 0, 900, 900, 900],
  ...[null, -300, null, 0, 900, 900, 900],
  ...[-600, -300, null, 0, 900, 900, 900],
  ...[-500, null, -100, -1400],
]);

describe('getComparedRanges', () => {
  it('compares Monday to Wednesday of both weeks on a Thursday', () => {
    expect(getComparedRanges(THIS_WEEK, TODAY)).toEqual({
      current: { startDate: '2027-01-11', endDate: '2027-01-13' },
      previous: { startDate: '2027-01-04', endDate: '2027-01-06' },
    });
  });

  it('compares the first 13 days of both months on the 14th', () => {
    expect(getComparedRanges(getPeriod('month', TODAY), TODAY)).toEqual({
      current: { startDate: '2027-01-01', endDate: '2027-01-13' },
      previous: { startDate: '2026-12-01', endDate: '2026-12-13' },
    });
  });

  it('limits March to the length of February', () => {
    expect(getComparedRanges(getPeriod('month', '2026-03-01'), TODAY)).toEqual({
      current: { startDate: '2026-03-01', endDate: '2026-03-28' },
      previous: { startDate: '2026-02-01', endDate: '2026-02-28' },
    });
  });

  it('returns null on the first day of the period', () => {
    expect(getComparedRanges(THIS_WEEK, '2027-01-11')).toBeNull();
  });
});

describe('getComparablePeriod', () => {
  it.each([
    ['day', TODAY, 'week', '2027-01-11'],
    ['quarter', TODAY, 'month', '2027-01-01'],
    ['year', '2026-05-05', 'month', '2026-12-01'],
  ] as const)('maps the %s of %s to the %s from %s', (size, localDate, expectedSize, expectedStartDate) => {
    expect(getComparablePeriod(getPeriod(size, localDate), TODAY)).toMatchObject({
      size: expectedSize,
      startDate: expectedStartDate,
    });
  });
});

describe('selectFourWeekComparison', () => {
  it('compares an unfinished week with the same weekdays only', () => {
    const { baselineDays } = selectFourWeekComparison(FIVE_WEEKS, THIS_WEEK);

    expect(calculateAverage(baselineDays, 'balance')).toBe(-300);
  });

  it('excludes today', () => {
    const { currentDays } = selectFourWeekComparison(FIVE_WEEKS, THIS_WEEK);

    expect(currentDays.map(({ localDate }) => localDate)).toEqual(['2027-01-11', '2027-01-12', '2027-01-13']);
  });
});

describe('compareWithSameWeekdays', () => {
  it('pairs each completed day with the average of its logged same weekdays', () => {
    expect(compareWithSameWeekdays(FIVE_WEEKS, THIS_WEEK)).toEqual([
      { localDate: '2027-01-11', balanceKcal: -500, baselineKcal: -300 },
      { localDate: '2027-01-12', balanceKcal: null, baselineKcal: -300 },
      { localDate: '2027-01-13', balanceKcal: -100, baselineKcal: null },
    ]);
  });
});
