import { expect, it } from 'vitest';
import { getNextMidnight } from './next-midnight';

it.each([
  ['the last millisecond of a day', 'Asia/Tokyo', '2026-06-01T23:59:59.999+09:00', '2026-06-02T00:00+09:00'],
  ['midnight itself', 'Asia/Tokyo', '2026-06-01T00:00+09:00', '2026-06-02T00:00+09:00'],
  ['a 45-minute offset', 'Asia/Kathmandu', '2026-06-01T12:00+05:45', '2026-06-02T00:00+05:45'],
  ['a 23-hour day', 'Europe/Berlin', '2026-03-29T00:30+01:00', '2026-03-30T00:00+02:00'],
  ['a 25-hour day', 'Europe/Berlin', '2025-10-26T00:30+02:00', '2025-10-27T00:00+01:00'],
  ['a skipped midnight', 'America/Santiago', '2025-09-06T12:00-04:00', '2025-09-07T01:00-03:00'],
])('handles %s', (_description, timeZone, now, expectedMidnight) => {
  expect(getNextMidnight(Date.parse(now), timeZone)).toBe(Date.parse(expectedMidnight));
});
