import { sumSleepByWakeDate } from './sleep';

function buildInterval(start: string, end: string) {
  return { startAt: new Date(`2027-01-${start}`).getTime(), endAt: new Date(`2027-01-${end}`).getTime() };
}

it.each([
  [
    'an interval inside another',
    [buildInterval('13T23:00', '14T07:00'), buildInterval('14T01:00', '14T02:00')],
    480,
  ],
  [
    'two sources that overlap',
    [buildInterval('14T00:00', '14T07:30'), buildInterval('13T23:00', '14T07:00')],
    510,
  ],
  [
    'a stage that ends before midnight',
    [buildInterval('13T22:30', '13T23:40'), buildInterval('14T00:10', '14T06:10')],
    430,
  ],
  ['a night and a nap', [buildInterval('13T23:00', '14T06:00'), buildInterval('14T13:00', '14T13:30')], 450],
])('assigns the union of %s to the wake date', (_, intervals, expectedMinutes) => {
  expect(sumSleepByWakeDate(intervals)).toEqual([{ localDate: '2027-01-14', value: expectedMinutes }]);
});

it('keeps an afternoon nap apart from the following night', () => {
  const intervals = [buildInterval('13T15:00', '13T16:00'), buildInterval('13T23:00', '14T06:00')];

  expect(sumSleepByWakeDate(intervals)).toEqual([
    { localDate: '2027-01-13', value: 60 },
    { localDate: '2027-01-14', value: 420 },
  ]);
});
