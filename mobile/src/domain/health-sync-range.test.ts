import { getSyncRange } from './health-sync-range';

it.each([
  ['2027-01-14T08:00', '2027-01-08'],
  ['2026-12-20T23:30', '2026-12-20'],
  ['2027-03-01T08:00', '2027-01-08'],
])('after a sync at %s starts on %s', (lastSync, startDate) => {
  const progress = { isOnboarding: false, lastSyncedAt: new Date(lastSync).getTime() };

  expect(getSyncRange('steps', progress, '2027-01-14')).toEqual({ startDate, endDate: '2027-01-14' });
});

it.each([
  ['activeEnergy', false, '2026-01-15'],
  ['activeEnergy', true, '2026-12-17'],
  ['weight', true, '2026-01-15'],
] as const)('starts the first read of %s with isOnboarding %s on %s', (metric, isOnboarding, startDate) => {
  expect(getSyncRange(metric, { isOnboarding, lastSyncedAt: null }, '2027-01-14').startDate).toBe(startDate);
});
