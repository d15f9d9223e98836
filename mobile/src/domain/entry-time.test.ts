import { buildEntryTime, getEntryMinuteOfDay, moveEntryTime } from './entry-time';

const NEW_YORK_DINNER = {
  occurredAt: Date.parse('2027-01-10T19:30-05:00'),
  utcOffsetMinutes: -300,
  localDate: '2027-01-10',
};

it('stores the instant, the UTC offset and the local date', () => {
  expect(buildEntryTime(new Date('2027-01-13T22:30Z'))).toEqual({
    occurredAt: 1799879400000,
    utcOffsetMinutes: 540,
    localDate: '2027-01-14',
  });
});

it('keeps the clock time of an entry that was made in another time zone', () => {
  expect(getEntryMinuteOfDay(NEW_YORK_DINNER)).toBe(19 * 60 + 30);
});

it('edits an entry from another time zone in that zone', () => {
  expect(moveEntryTime(NEW_YORK_DINNER, '2027-01-10', 20 * 60).occurredAt).toBe(
    Date.parse('2027-01-10T20:00-05:00'),
  );
});
