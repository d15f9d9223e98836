import { PLUS_ENTITLEMENT } from '../../dev/scenarios/account-set-ups';
import { calculateAllowance } from './allowance';

const NOW = new Date('2027-01-14T15:20');
const MIDNIGHT = new Date('2027-01-15T00:00');
const PLUS_USAGE = { used: 12, allowance: 50, points: 7, resetsAt: MIDNIGHT.getTime() };

it('assumes the free allowance before the server has answered', () => {
  expect(calculateAllowance({}, NOW)).toEqual({
    dailyCount: 5,
    remainingCount: 5,
    points: 0,
    resetsAt: null,
  });
});

it('subtracts the used requests before resetsAt', () => {
  expect(calculateAllowance({ entitlement: PLUS_ENTITLEMENT, usage: PLUS_USAGE }, NOW).remainingCount).toBe(
    38,
  );
});

it('restores the allowance at resetsAt', () => {
  expect(
    calculateAllowance({ entitlement: PLUS_ENTITLEMENT, usage: PLUS_USAGE }, MIDNIGHT).remainingCount,
  ).toBe(50);
});

it('applies the free allowance and keeps the points after a lapse', () => {
  const entitlement = { ...PLUS_ENTITLEMENT, expiresAt: NOW.getTime() };

  expect(calculateAllowance({ entitlement, usage: PLUS_USAGE }, NOW)).toMatchObject({
    dailyCount: 5,
    remainingCount: 0,
    points: 7,
  });
});
