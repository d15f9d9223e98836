import type * as HealthKit from '@kingstinct/react-native-healthkit';
import { createFakeClock } from '../../../dev/fakes/fake-clock';
import { createFakeDevice } from '../../../dev/fakes/fake-device';
import { NOW } from '../../../dev/seeds/builders';
import { createHealthKitStore } from './health-kit-store';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  getEarliestAuthorizedSampleDates: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  isProtectedDataAvailableAsync: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const healthKit = jest.requireMock<Record<keyof typeof HealthKit, jest.Mock>>(
  '@kingstinct/react-native-healthkit',
);
const store = createHealthKitStore({ clock: createFakeClock(NOW), device: createFakeDevice() });
const DATE_RANGE = { startDate: '2027-01-12', endDate: '2027-01-14' };

function buildQuantitySample(quantity: number, unit: string) {
  const date = new Date('2027-01-14T07:00');
  return { uuid: 'A1', quantity, unit, startDate: date, endDate: date };
}

beforeEach(() => {
  jest.resetAllMocks();
  healthKit.isProtectedDataAvailableAsync.mockResolvedValue(true);
});

it('requests read access only', async () => {
  await store.requestPermissions(['weight', 'sleep']);

  expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
    toRead: ['HKQuantityTypeIdentifierBodyMass', 'HKCategoryTypeIdentifierSleepAnalysis'],
  });
});

it.each([
  ['notRequested', 1, []],
  ['deniedOrEmpty', 2, []],
  ['granted', 2, [buildQuantitySample(120, 'count')]],
])('reports %s for request status %d', async (expectedPermission, requestStatus, samples) => {
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(requestStatus);
  healthKit.queryQuantitySamples.mockResolvedValue(samples);

  expect(await store.getPermission('steps')).toBe(expectedPermission);
});

it('asks for merged sums by local day in a fixed unit', async () => {
  healthKit.queryStatisticsCollectionForQuantity.mockResolvedValue([]);

  await store.readDailyTotals('water', DATE_RANGE);

  expect(healthKit.queryStatisticsCollectionForQuantity).toHaveBeenCalledWith(
    'HKQuantityTypeIdentifierDietaryWater',
    ['cumulativeSum'],
    new Date('2027-01-12T00:00'),
    { day: 1 },
    {
      unit: 'mL',
      filter: { date: { startDate: new Date('2027-01-12T00:00'), endDate: new Date('2027-01-15T00:00') } },
    },
  );
});

it('keys each sum by its date and skips buckets without one', async () => {
  healthKit.queryStatisticsCollectionForQuantity.mockResolvedValue([
    { startDate: new Date('2027-01-12T00:00'), sources: [] },
    {
      startDate: new Date('2027-01-14T00:00'),
      sumQuantity: { unit: 'count', quantity: 7214.3 },
      sources: [],
    },
  ]);

  expect(await store.readDailyTotals('steps', DATE_RANGE)).toEqual([
    { localDate: '2027-01-14', value: 7214.3 },
  ]);
});

it.each([
  ['weight', buildQuantitySample(68.4, 'kg'), 68.4],
  ['bodyFat', buildQuantitySample(0.215, '%'), 21.5],
] as const)('converts a %s sample', async (metric, sample, value) => {
  healthKit.queryQuantitySamples.mockResolvedValue([sample]);

  expect(await store.readSamples(metric, DATE_RANGE)).toEqual([
    { id: 'A1', occurredAt: Date.parse('2027-01-13T22:00Z'), value },
  ]);
});

it('leaves out time in bed and time awake', async () => {
  healthKit.queryCategorySamples.mockResolvedValue(
    [0, 1, 2, 3, 4, 5].map((value) => ({ value, startDate: new Date(value), endDate: new Date(value + 1) })),
  );

  const intervals = await store.readSleepIntervals(DATE_RANGE);

  expect(intervals.map(({ startAt }) => startAt)).toEqual([1, 3, 4, 5]);
});

it('retries a query that fails just after unlocking', async () => {
  healthKit.queryQuantitySamples
    .mockRejectedValueOnce(new Error('Code=6 "Protected health data is inaccessible"'))
    .mockResolvedValue([buildQuantitySample(68.4, 'kg')]);

  expect(await store.readSamples('weight', DATE_RANGE)).toHaveLength(1);
});

it('rejects instead of reporting a denial while the phone is locked', async () => {
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(2);
  healthKit.isProtectedDataAvailableAsync.mockResolvedValue(false);

  await expect(store.getPermission('weight')).rejects.toThrow('protected data is unavailable');
});

it.each([
  [null, {}],
  ['2026-12-15', { HKQuantityTypeIdentifierStepCount: new Date('2026-12-15T00:00') }],
  ['2026-12-16', { HKQuantityTypeIdentifierStepCount: new Date('2026-12-15T15:20') }],
  ['2027-01-14', { HKQuantityTypeIdentifierStepCount: new Date('2027-01-14T09:00') }],
])('starts the history on %s for the limits %j', async (expectedDate, limits) => {
  healthKit.getEarliestAuthorizedSampleDates.mockResolvedValue(limits);

  expect(await store.getHistoryStartDate('steps')).toBe(expectedDate);
});
