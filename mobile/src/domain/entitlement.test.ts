import type { Entitlement } from '@calorie-balance/contracts/account';
import { PLUS_ENTITLEMENT } from '../../dev/scenarios/account-set-ups';
import { NOW } from '../../dev/seeds/builders';
import { getPlanStatus, hasPlusAccess, isAwaitingRenewal } from './entitlement';

it.each([
  [1, true],
  [0, false],
])('hasPlusAccess with %d ms left is %s', (remainingMs, expected) => {
  expect(hasPlusAccess({ ...PLUS_ENTITLEMENT, expiresAt: NOW.getTime() + remainingMs }, NOW)).toBe(expected);
});

it('is on the free plan before the server has stated an entitlement', () => {
  expect(getPlanStatus(undefined, NOW)).toEqual({ kind: 'free' });
});

it.each<[string, Partial<Entitlement>]>([
  ['free', { plan: 'free', expiresAt: null }],
  ['trial', { plan: 'trial' }],
  ['trialEnding', { plan: 'trial', willRenew: false }],
  ['renewing', {}],
  ['ending', { willRenew: false }],
  ['gracePeriod', { isInGracePeriod: true }],
  ['renewalDue', { expiresAt: 1 }],
  ['lapsed', { expiresAt: 1, willRenew: false }],
])('has the status %s for %j', (expectedKind, changes) => {
  expect(getPlanStatus({ ...PLUS_ENTITLEMENT, ...changes }, NOW).kind).toBe(expectedKind);
});

it.each([
  ['renewalDue', '2027-01-10T09:00', true],
  ['lapsed', '2027-01-14T15:06', true],
  ['lapsed', '2027-01-14T15:05', false],
  ['renewing', '2027-02-10T09:00', false],
] as const)('isAwaitingRenewal with the status %s and endsAt %s is %s', (kind, endsAt, expected) => {
  expect(isAwaitingRenewal({ kind, endsAt: new Date(endsAt) }, new Date('2027-01-14T15:20'))).toBe(expected);
});

it('never dates a lapse in the future', () => {
  expect(getPlanStatus({ ...PLUS_ENTITLEMENT, plan: 'free' }, NOW)).toEqual({ kind: 'lapsed', endsAt: NOW });
});
