import { AppState } from 'react-native';
import type * as HealthConnect from 'react-native-health-connect';
import { createFakeClock } from '../../../dev/fakes/fake-clock';
import { createFakeDevice } from '../../../dev/fakes/fake-device';
import { createHealthConnectStore } from './health-connect-store';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  aggregateGroupByPeriod: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const healthConnect = jest.requireMock<Record<keyof typeof HealthConnect, jest.Mock>>(
  'react-native-health-connect',
);
const device = createFakeDevice();
const store = createHealthConnectStore({ clock: createFakeClock(new Date('2027-01-14T12:00')), device });
const DATE_RANGE = { startDate: '2027-01-12', endDate: '2027-01-14' };

function buildBucket(localDate: string, result: object) {
  return { startTime: `${localDate}T00:00`, result: { dataOrigins: [], ...result } };
}

function buildSleepPeriod(startHour: number, endHour: number) {
  return { startTime: `2027-01-13T${startHour}:00:00Z`, endTime: `2027-01-13T${endHour}:00:00Z` };
}

beforeEach(() => {
  jest.resetAllMocks();
  AppState.currentState = 'active';
});

it.each([
  [1, 'unsupported'],
  [2, 'updateRequired'],
  [3, 'available'],
])('maps SDK status %d to %s', async (sdkStatus, expectedAvailability) => {
  healthConnect.getSdkStatus.mockResolvedValue(sdkStatus);

  expect(await store.getAvailability()).toBe(expectedAvailability);
});

it.each([
  ['steps', 'granted'],
  ['water', 'denied'],
] as const)('reports %s as %s when only steps are granted', async (metric, expectedPermission) => {
  healthConnect.getGrantedPermissions.mockResolvedValue([{ accessType: 'read', recordType: 'Steps' }]);

  expect(await store.getPermission(metric)).toBe(expectedPermission);
});

it('requests read access only', async () => {
  await store.requestPermissions(['water']);

  expect(healthConnect.requestPermission).toHaveBeenCalledWith([
    { accessType: 'read', recordType: 'Hydration' },
  ]);
});

it('sends no empty permission request', async () => {
  await store.requestPermissions([]);

  expect(healthConnect.requestPermission).not.toHaveBeenCalled();
});

it('aggregates by day between local midnights', async () => {
  healthConnect.aggregateGroupByPeriod.mockResolvedValue([]);

  await store.readDailyTotals('steps', DATE_RANGE);

  expect(healthConnect.aggregateGroupByPeriod).toHaveBeenCalledWith({
    recordType: 'Steps',
    timeRangeFilter: {
      operator: 'between',
      startTime: '2027-01-11T15:00:00.000Z',
      endTime: '2027-01-14T15:00:00.000Z',
    },
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
});

it.each([
  ['activeEnergy', { ACTIVE_CALORIES_TOTAL: { inCalories: 432_000, inKilocalories: 432 } }, 432],
  ['steps', { COUNT_TOTAL: 7214 }, 7214],
  ['water', { VOLUME_TOTAL: { inLiters: 1.2, inMilliliters: 1200 } }, 1200],
] as const)('reads the %s total in the unit of the app', async (metric, result, value) => {
  healthConnect.aggregateGroupByPeriod.mockResolvedValue([buildBucket('2027-01-13', result)]);

  expect(await store.readDailyTotals(metric, DATE_RANGE)).toEqual([{ localDate: '2027-01-13', value }]);
});

it('omits a day whose total is 0', async () => {
  healthConnect.aggregateGroupByPeriod.mockResolvedValue([buildBucket('2027-01-13', { COUNT_TOTAL: 0 })]);

  expect(await store.readDailyTotals('steps', DATE_RANGE)).toEqual([]);
});

describe('resting energy', () => {
  function grantRecordTypes(recordTypes: string[]) {
    const permissions = recordTypes.map((recordType) => ({ accessType: 'read', recordType }));
    healthConnect.getGrantedPermissions.mockResolvedValue(permissions);
  }

  function mockBasalRates(kcalPerDayByTime: Record<string, number>) {
    const records = Object.entries(kcalPerDayByTime).map(([time, inKilocaloriesPerDay]) => ({
      time,
      basalMetabolicRate: { inKilocaloriesPerDay },
    }));
    healthConnect.readRecords.mockResolvedValue({ records });
  }

  function mockActiveEnergy(dates: string[]) {
    const result = { ACTIVE_CALORIES_TOTAL: { inKilocalories: 400 } };
    healthConnect.aggregateGroupByPeriod.mockResolvedValue(dates.map((date) => buildBucket(date, result)));
  }

  beforeEach(() => {
    grantRecordTypes(['BasalMetabolicRate', 'ActiveCaloriesBurned']);
    mockBasalRates({ '2027-01-05T22:00:00Z': 1500 });
    mockActiveEnergy(['2027-01-12', '2027-01-13', '2027-01-14']);
  });

  it('uses the latest basal rate for each day and prorates today', async () => {
    mockBasalRates({ '2027-01-05T22:00:00Z': 1500, '2027-01-12T22:00:00Z': 1540 });

    expect(await store.readDailyTotals('restingEnergy', DATE_RANGE)).toEqual([
      { localDate: '2027-01-12', value: 1500 },
      { localDate: '2027-01-13', value: 1540 },
      { localDate: '2027-01-14', value: 770 },
    ]);
  });

  it('stops using a basal rate after 21 days', async () => {
    mockBasalRates({ '2026-12-22T03:00:00Z': 1500 });

    expect(await store.readDailyTotals('restingEnergy', DATE_RANGE)).toEqual([
      { localDate: '2027-01-12', value: 1500 },
    ]);
  });

  it.each([
    ['no day without active energy', [], []],
    ['only the day with active energy', ['2027-01-12'], ['2027-01-12']],
    ['today when yesterday has active energy', ['2027-01-13'], ['2027-01-13', '2027-01-14']],
  ])('applies a basal rate to %s', async (_, activeDates, expectedDates) => {
    mockActiveEnergy(activeDates);

    const totals = await store.readDailyTotals('restingEnergy', DATE_RANGE);

    expect(totals.map(({ localDate }) => localDate)).toEqual(expectedDates);
  });

  it('applies no basal rate while active energy is denied', async () => {
    grantRecordTypes(['BasalMetabolicRate']);

    expect(await store.readDailyTotals('restingEnergy', DATE_RANGE)).toEqual([]);
  });

  it('has no readable history while active energy is denied', async () => {
    grantRecordTypes(['BasalMetabolicRate']);

    expect(await store.getHistoryStartDate('restingEnergy')).toBe('2027-01-14');
  });
});

it.each([
  ['no stages', [], [8]],
  ['only unknown stages', [{ ...buildSleepPeriod(14, 22), stage: 0 }], [8]],
  [
    'an awake stage',
    [
      { ...buildSleepPeriod(14, 17), stage: 4 },
      { ...buildSleepPeriod(17, 18), stage: 1 },
      { ...buildSleepPeriod(18, 22), stage: 5 },
    ],
    [3, 4],
  ],
])('reads the hours asleep of a session with %s', async (_, stages, expectedHours) => {
  healthConnect.readRecords.mockResolvedValue({ records: [{ ...buildSleepPeriod(14, 22), stages }] });

  const intervals = await store.readSleepIntervals(DATE_RANGE);

  expect(intervals.map(({ startAt, endAt }) => (endAt - startAt) / 3_600_000)).toEqual(expectedHours);
});

it.each([
  ['weight', { weight: { inGrams: 68_400, inKilograms: 68.4 } }, 68.4],
  ['bodyFat', { percentage: 21.3 }, 21.3],
] as const)('converts a %s record', async (metric, fields, value) => {
  healthConnect.readRecords.mockResolvedValue({
    records: [{ time: '2027-01-13T22:00:00Z', metadata: { id: 'a1' }, ...fields }],
  });

  expect(await store.readSamples(metric, DATE_RANGE)).toEqual([
    { id: 'a1', occurredAt: Date.parse('2027-01-13T22:00Z'), value },
  ]);
});

it('follows page tokens until an empty one', async () => {
  const record = { time: '2027-01-13T22:00:00Z', percentage: 21.3 };
  healthConnect.readRecords
    .mockResolvedValueOnce({ records: [{ ...record, metadata: { id: 'a1' } }], pageToken: 'next' })
    .mockResolvedValueOnce({ records: [{ ...record, metadata: { id: 'a2' } }], pageToken: '' });

  expect(await store.readSamples('bodyFat', DATE_RANGE)).toMatchObject([{ id: 'a1' }, { id: 'a2' }]);
});

it('rejects a read that ends in the background', async () => {
  healthConnect.readRecords.mockResolvedValue({ records: [] });
  AppState.currentState = 'background';

  await expect(store.readSamples('weight', DATE_RANGE)).rejects.toThrow('in the background');
});

it('opens Google Play while an update is required', async () => {
  healthConnect.getSdkStatus.mockResolvedValue(2);

  await store.openSystemApp();

  expect(device.openedUrls).toEqual([
    'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata',
  ]);
});
