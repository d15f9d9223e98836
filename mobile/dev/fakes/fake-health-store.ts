import { getInstantRange } from '../../src/adapters/health/instant-range';
import {
  HEALTH_METRICS,
  type HealthMetric,
  type HealthPermission,
  type SampleMetric,
} from '../../src/domain/health-metrics';
import type { DailyTotal, HealthSample, SleepInterval } from '../../src/domain/health-records';
import { addDays, getLocalDate, type DateRange, type LocalDate } from '../../src/domain/local-date';
import type {
  AggregatedMetric,
  HealthAvailability,
  HealthPlatform,
  HealthStore,
} from '../../src/services/health-store';
import type { Services } from '../../src/services/services';

export type FakeHealthRecords = Partial<
  Record<AggregatedMetric, DailyTotal[]> & Record<SampleMetric, HealthSample[]> & { sleep: SleepInterval[] }
>;

export interface FakeHealthStore extends HealthStore {
  setPlatform: (platform: HealthPlatform) => void;
  setAvailability: (availability: HealthAvailability) => void;
  /** Replaces the records of each metric that `records` names. */
  setRecords: (records: FakeHealthRecords) => void;
  /** Returns to a fresh install, where nothing has been requested. */
  resetPermissions: () => void;
  /** Sets the metrics that the user refuses, now and in later dialogs. */
  denyMetrics: (metrics: readonly HealthMetric[]) => void;
  /** Sets the metrics whose reads reject. */
  failMetrics: (metrics: readonly HealthMetric[]) => void;
  /** Keeps reads pending until the returned function is called. */
  suspendReads: () => () => void;
}

const HEALTH_CONNECT_HISTORY_DAY_COUNT = 30;

function filterByInstant<Item>(
  items: Item[],
  dateRange: DateRange,
  getInstant: (item: Item) => number,
): Item[] {
  const { startAt, endAt } = getInstantRange(dateRange);
  return items.filter((item) => getInstant(item) >= startAt.getTime() && getInstant(item) < endAt.getTime());
}

/** Starts as an empty Health Connect with every permission granted. */
export function createFakeHealthStore({
  clock,
  device,
}: Pick<Services, 'clock' | 'device'>): FakeHealthStore {
  const getHistoryLimit = (): LocalDate =>
    addDays(getLocalDate(clock.getNow()), 1 - HEALTH_CONNECT_HISTORY_DAY_COUNT);
  const requestedMetrics = new Set<HealthMetric>(HEALTH_METRICS);
  let platform: HealthPlatform = 'healthConnect';
  let availability: HealthAvailability = 'available';
  let records: FakeHealthRecords = {};
  let deniedMetrics: readonly HealthMetric[] = [];
  let failingMetrics: readonly HealthMetric[] = [];
  let historyLimitAtGrant = getHistoryLimit();
  let readsResumed = Promise.resolve();

  function getPermission(metric: HealthMetric): HealthPermission {
    const isGranted = requestedMetrics.has(metric) && !deniedMetrics.includes(metric);
    if (platform === 'healthConnect') return isGranted ? 'granted' : 'denied';
    if (!requestedMetrics.has(metric)) return 'notRequested';
    return isGranted && records[metric]?.length ? 'granted' : 'deniedOrEmpty';
  }

  /** HealthKit answers a denied read with no records, and Health Connect rejects it. */
  async function getReadableRecords(
    metric: HealthMetric,
    { startDate }: DateRange,
  ): Promise<FakeHealthRecords> {
    await readsResumed;
    const permission = getPermission(metric);
    if (failingMetrics.includes(metric)) throw new Error(`Simulated read failure for metric ${metric}`);
    if (permission === 'deniedOrEmpty') return {};
    if (permission !== 'granted') throw new Error(`Permission for metric ${metric} is ${permission}`);
    if (platform === 'healthConnect' && startDate < historyLimitAtGrant)
      throw new RangeError(`startDate must be >= ${historyLimitAtGrant}, received ${startDate}`);
    return records;
  }

  return {
    getPlatform: () => platform,
    getAvailability: async () => availability,
    getPermission: async (metric) => getPermission(metric),
    async requestPermissions(metrics) {
      if (requestedMetrics.size === 0) historyLimitAtGrant = getHistoryLimit();
      for (const metric of metrics) requestedMetrics.add(metric);
    },
    getHistoryStartDate: async () => (platform === 'healthConnect' ? getHistoryLimit() : null),
    async readDailyTotals(metric, dateRange) {
      const totals = (await getReadableRecords(metric, dateRange))[metric] ?? [];
      return totals.filter(
        ({ localDate }) => localDate >= dateRange.startDate && localDate <= dateRange.endDate,
      );
    },
    async readSleepIntervals(dateRange) {
      const intervals = (await getReadableRecords('sleep', dateRange)).sleep ?? [];
      return filterByInstant(intervals, dateRange, ({ startAt }) => startAt);
    },
    async readSamples(metric, dateRange) {
      const samples = (await getReadableRecords(metric, dateRange))[metric] ?? [];
      return filterByInstant(samples, dateRange, ({ occurredAt }) => occurredAt);
    },
    openSystemApp: () => device.openUrl('health-app:'),
    setPlatform: (newPlatform) => void (platform = newPlatform),
    setAvailability: (newAvailability) => void (availability = newAvailability),
    setRecords: (newRecords) => void (records = { ...records, ...newRecords }),
    resetPermissions: () => requestedMetrics.clear(),
    denyMetrics: (metrics) => void (deniedMetrics = metrics),
    failMetrics: (metrics) => void (failingMetrics = metrics),
    suspendReads() {
      let resumeReads: () => void;
      readsResumed = new Promise((resolve) => (resumeReads = resolve));
      return () => resumeReads();
    },
  };
}
