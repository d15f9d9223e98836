import { createFormatters } from './formatters';

it.each([
  [-312, '−312'],
  [1240, '+1,240'],
  [-0.4, '0'],
  [-2.5, '−3'],
  [2.5, '+3'],
])('formats the signed number %d as %s', (value, expectedText) => {
  expect(createFormatters('en', 'kg').formatSignedNumber(value)).toBe(expectedText);
});

it.each([
  ['en', 'Thursday, January 14'],
  ['ja', '1月14日（木）'],
] as const)('formats a date in %s as %s', (language, expectedText) => {
  expect(createFormatters(language, 'kg').formatDate('2027-01-14', 'weekdayMonthDay')).toBe(expectedText);
});

it.each([
  ['en', '2027-01-04', '2027-01-10', 'Jan 4 – 10'],
  ['en', '2026-12-28', '2027-01-03', 'Dec 28, 2026 – Jan 3, 2027'],
  ['ja', '2027-03-29', '2027-04-04', '3月29日〜4月4日'],
] as const)('formats in %s the range from %s to %s as %s', (language, startDate, endDate, expectedText) => {
  expect(createFormatters(language, 'kg').formatDateRange({ startDate, endDate })).toBe(expectedText);
});
