import {
  getEarliestAuthorizedSampleDates,
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  isProtectedDataAvailableAsync,
  queryCategorySamples,
  queryQuantitySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  type FilterForSamples,
} from '@kingstinct/react-native-healthkit/types';
import { retry } from 'es-toolkit/function';
import type { HealthMetric, HealthPermission, SampleMetric } from '../../domain/health-metrics';
import type { DailyTotal, HealthSample, SleepInterval } from '../../domain/health-records';
import { addDays, getLocalDate, type DateRange, type LocalDate } from '../../domain/local-date';
import type { AggregatedMetric, HealthStore } from '../../services/health-store';
import type { Services } from '../../services/services';
import { getInstantRange } from './instant-range';

const TYPE_IDENTIFIERS = {
  activeEnergy: 'HKQuantityTypeIdentifierActiveEnergyBurned',
  restingEnergy: 'HKQuantityTypeIdentifierBasalEnergyBurned',
  weight: 'HKQuantityTypeIdentifierBodyMass',
  bodyFat: 'HKQuantityTypeIdentifierBodyFatPercentage',
  steps: 'HKQuantityTypeIdentifierStepCount',
  sleep: 'HKCategoryTypeIdentifierSleepAnalysis',
  water: 'HKQuantityTypeIdentifierDietaryWater',
} as const;

// Without a unit, HealthKit uses the one that the user prefers.
const UNITS = {
  activeEnergy: 'kcal',
  restingEnergy: 'kcal',
  weight: 'kg',
  bodyFat: '%',
  steps: 'count',
  water: 'mL',
} as const;

const ASLEEP_VALUES = [
  CategoryValueSleepAnalysis.asleepUnspecified,
  CategoryValueSleepAnalysis.asleepCore,
  CategoryValueSleepAnalysis.asleepDeep,
  CategoryValueSleepAnalysis.asleepREM,
];

const UNLOCK_RETRY_OPTIONS = { retries: 1, delay: 1000 };

/** The store is inaccessible while the phone is locked, and for a moment after it is unlocked. */
function queryWhenUnlocked<Result>(runQuery: () => Promise<Result>): Promise<Result> {
  return retry(async () => {
    if (!(await isProtectedDataAvailableAsync())) throw new Error('HealthKit protected data is unavailable');
    return runQuery();
  }, UNLOCK_RETRY_OPTIONS);
}

function buildDateFilter(dateRange: DateRange): FilterForSamples {
  const { startAt, endAt } = getInstantRange(dateRange);
  return { date: { startDate: startAt, endDate: endAt } };
}

async function getPermission(metric: HealthMetric): Promise<HealthPermission> {
  const requestStatus = await getRequestStatusForAuthorization({ toRead: [TYPE_IDENTIFIERS[metric]] });
  if (requestStatus !== AuthorizationRequestStatus.unnecessary) return 'notRequested';
  // HealthKit never reports a read denial. Only a returned sample proves access.
  const samples = await queryWhenUnlocked<readonly unknown[]>(() =>
    metric === 'sleep'
      ? queryCategorySamples(TYPE_IDENTIFIERS.sleep, { limit: 1 })
      : queryQuantitySamples(TYPE_IDENTIFIERS[metric], { limit: 1, unit: UNITS[metric] }),
  );
  return samples.length > 0 ? 'granted' : 'deniedOrEmpty';
}

async function getHistoryStartDate(metric: HealthMetric, today: LocalDate): Promise<LocalDate | null> {
  const identifier = TYPE_IDENTIFIERS[metric];
  const earliestInstant = (await getEarliestAuthorizedSampleDates([identifier]))[identifier];
  if (!earliestInstant) return null;
  const lastIncompleteDate = getLocalDate(new Date(earliestInstant.getTime() - 1));
  return lastIncompleteDate < today ? addDays(lastIncompleteDate, 1) : today;
}

/** A statistics query merges the iPhone's and the Watch's samples, whose sum double-counts overlaps. */
async function readDailyTotals(metric: AggregatedMetric, dateRange: DateRange): Promise<DailyTotal[]> {
  const buckets = await queryWhenUnlocked(() =>
    queryStatisticsCollectionForQuantity(
      TYPE_IDENTIFIERS[metric],
      ['cumulativeSum'],
      getInstantRange(dateRange).startAt,
      { day: 1 },
      { unit: UNITS[metric], filter: buildDateFilter(dateRange) },
    ),
  );
  return buckets.flatMap(({ startDate, sumQuantity }) =>
    startDate && sumQuantity ? { localDate: getLocalDate(startDate), value: sumQuantity.quantity } : [],
  );
}

async function readSleepIntervals(dateRange: DateRange): Promise<SleepInterval[]> {
  const samples = await queryWhenUnlocked(() =>
    queryCategorySamples(TYPE_IDENTIFIERS.sleep, { limit: 0, filter: buildDateFilter(dateRange) }),
  );
  return samples
    .filter(({ value }) => ASLEEP_VALUES.includes(value))
    .map(({ startDate, endDate }) => ({ startAt: startDate.getTime(), endAt: endDate.getTime() }));
}

async function readSamples(metric: SampleMetric, dateRange: DateRange): Promise<HealthSample[]> {
  const options = { limit: 0, unit: UNITS[metric], filter: buildDateFilter(dateRange) };
  const samples = await queryWhenUnlocked(() => queryQuantitySamples(TYPE_IDENTIFIERS[metric], options));
  return samples.map(({ uuid, startDate, quantity }) => ({
    id: uuid,
    occurredAt: startDate.getTime(),
    // HealthKit returns body fat as a fraction in [0, 1].
    value: metric === 'bodyFat' ? quantity * 100 : quantity,
  }));
}

export function createHealthKitStore({ clock, device }: Pick<Services, 'clock' | 'device'>): HealthStore {
  return {
    getPlatform: () => 'healthKit',
    getAvailability: async () => ((await isHealthDataAvailableAsync()) ? 'available' : 'unsupported'),
    getPermission,
    async requestPermissions(metrics) {
      await requestAuthorization({ toRead: metrics.map((metric) => TYPE_IDENTIFIERS[metric]) });
    },
    getHistoryStartDate: (metric) => getHistoryStartDate(metric, getLocalDate(clock.getNow())),
    readDailyTotals,
    readSleepIntervals,
    readSamples,
    // Apple does not document the Health app's URL scheme.
    openSystemApp: () => device.openUrl('x-apple-health://').catch(device.openAppSettings),
  };
}
