import { parseClockTime, parseDateText, splitDateTime } from './date-text';

it.each([
  '2026-10-05',
  '2026.10.5',
  '20261005',
  '26年10月5日(月)',
  'Oct 5, 2026',
  'Monday, October 5th 2026',
  '05-Oct-26',
  '2026 Oct 5',
])('parses %s in any date order', (text) => {
  expect([parseDateText(text, 'dayFirst'), parseDateText(text, 'monthFirst')]).toEqual([
    '2026-10-05',
    '2026-10-05',
  ]);
});

it.each([
  ['令和8年10月5日', '2026-10-05'],
  ['令和元年5月1日', '2019-05-01'],
  ['R8.10.5', '2026-10-05'],
  ['r08/10/05', '2026-10-05'],
  ['平成25年1月5日', '2013-01-05'],
  ['H30.12.11', '2018-12-11'],
])('parses the era date %s as %s', (text, expectedDate) => {
  expect(parseDateText(text, 'dayFirst')).toBe(expectedDate);
});

it.each(['10/5', 'October 2026', '2026-13-01', '1900-01-01', 'yesterday'])('rejects the date %s', (text) => {
  expect(parseDateText(text, 'monthFirst')).toBeNull();
});

it('spells out the serial number of a spreadsheet', () => {
  expect(splitDateTime('46300.75')).toEqual({ dateText: '2026-10-05', timeText: '18:00' });
});

it.each([
  ['0:05', 300],
  ['12:05 AM', 300],
  ['12:05 p.m.', 43_500],
  ['午後7時5分', 68_700],
  ['19:05:30.250', 68_730],
])('parses the time %s', (text, secondOfDay) => {
  expect(parseClockTime(text)).toMatchObject({ secondOfDay });
});
