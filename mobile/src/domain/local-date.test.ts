import fc from 'fast-check';
import { localDateArbitrary } from '../../test/arbitraries';
import {
  addDays,
  buildInstant,
  countDaysBetween,
  getLocalDate,
  getTrailingRange,
  listDates,
} from './local-date';

const dayCountArbitrary = fc.integer({ min: -5000, max: 5000 });

it.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
])('moves %s by %i days to %s', (localDate, dayCount, expectedDate) => {
  expect(addDays(localDate, dayCount)).toBe(expectedDate);
});

it('lists no dates for a range that ends before it starts', () => {
  expect(listDates({ startDate: '2027-01-14', endDate: '2027-01-10' })).toEqual([]);
});

it('counts the days that addDays added', () => {
  fc.assert(
    fc.property(localDateArbitrary, dayCountArbitrary, (localDate, dayCount) => {
      expect(countDaysBetween(localDate, addDays(localDate, dayCount))).toBe(dayCount);
    }),
    { seed: 1 },
  );
});

it('lists each date of a trailing range once', () => {
  fc.assert(
    fc.property(localDateArbitrary, fc.integer({ min: 1, max: 400 }), (endDate, dayCount) => {
      expect(new Set(listDates(getTrailingRange(endDate, dayCount))).size).toBe(dayCount);
    }),
    { seed: 2 },
  );
});

it('builds an instant on the given date at any clock time', () => {
  fc.assert(
    fc.property(localDateArbitrary, fc.integer({ min: 0, max: 1439 }), (localDate, minuteOfDay) => {
      expect(getLocalDate(buildInstant(localDate, minuteOfDay))).toBe(localDate);
    }),
    { seed: 3 },
  );
});
