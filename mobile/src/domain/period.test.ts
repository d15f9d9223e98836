import fc from 'fast-check';
import { localDateArbitrary } from '../../test/arbitraries';
import { addDays } from './local-date';
import { getPeriod, shiftPeriod } from './period';

it.each([
  ['day', '2027-01-14', '2027-01-14', '2027-01-14'],
  ['week', '2027-01-17', '2027-01-11', '2027-01-17'],
  ['week', '2027-01-01', '2026-12-28', '2027-01-03'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['quarter', '2026-11-05', '2026-10-01', '2026-12-31'],
  ['year', '2026-11-05', '2026-01-01', '2026-12-31'],
] as const)('the %s of %s runs from %s to %s', (size, localDate, startDate, endDate) => {
  expect(getPeriod(size, localDate)).toEqual({ size, startDate, endDate });
});

it('starts the next period on the day after a period ends', () => {
  const sizeArbitrary = fc.constantFrom('day', 'week', 'month', 'quarter', 'year');
  fc.assert(
    fc.property(sizeArbitrary, localDateArbitrary, (size, localDate) => {
      const period = getPeriod(size, localDate);
      expect(shiftPeriod(period, 1).startDate).toBe(addDays(period.endDate, 1));
    }),
    { seed: 1 },
  );
});
