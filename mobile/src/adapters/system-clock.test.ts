import { createSystemClock } from './system-clock';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T23:58:40') }));
afterEach(() => jest.useRealTimers());

it('notifies at the start of every minute', () => {
  const clock = createSystemClock();
  const notifiedTimes: Date[] = [];
  clock.subscribeToMinutes(() => notifiedTimes.push(clock.getNow()));

  jest.advanceTimersByTime(100_000);

  expect(notifiedTimes).toEqual([new Date('2027-01-14T23:59'), new Date('2027-01-15T00:00')]);
});

it('stops notifying after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = createSystemClock().subscribeToMinutes(listener);

  unsubscribe();
  jest.advanceTimersByTime(100_000);

  expect(listener).not.toHaveBeenCalled();
});
