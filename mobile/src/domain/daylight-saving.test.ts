/** @time-zone Europe/Berlin */
import { buildEntryTime, moveEntryTime } from './entry-time';
import { getTrailingRange, listDates } from './local-date';
import { getPeriod } from './period';

it('includes the 23-hour day in the seven days that end on 2026-03-31', () => {
  expect(listDates(getTrailingRange('2026-03-31', 7))).toEqual([
    '2026-03-25',
    '2026-03-26',
    '2026-03-27',
    '2026-03-28',
    '2026-03-29',
    '2026-03-30',
    '2026-03-31',
  ]);
});

it('ends a week on the 25-hour day', () => {
  expect(getPeriod('week', '2026-10-21').endDate).toBe('2026-10-25');
});

it('gives an entry that moves across the clock change the offset of its new date', () => {
  const summerTime = buildEntryTime(new Date('2026-03-30T12:00'));

  expect(moveEntryTime(summerTime, '2026-03-28', 720).utcOffsetMinutes).toBe(60);
});
