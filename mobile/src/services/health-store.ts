import type {
  DailyMetric,
  HealthMetric,
  HealthPermission,
  HealthUnavailability,
  SampleMetric,
} from '../domain/health-metrics';
import type { DailyTotal, HealthSample, SleepInterval } from '../domain/health-records';
import type { DateRange, LocalDate } from '../domain/local-date';

export type HealthPlatform = 'healthKit' | 'healthConnect';
export type HealthAvailability = 'available' | HealthUnavailability;
export type AggregatedMetric = Exclude<DailyMetric, 'sleep'>;

/** Read-only access to the phone's health data. A read rejects if the store is locked or fails. */
export interface HealthStore {
  getPlatform: () => HealthPlatform;
  getAvailability: () => Promise<HealthAvailability>;
  getPermission: (metric: HealthMetric) => Promise<HealthPermission>;
  /** Shows the system's permission dialog, and resolves whatever the user answers. */
  requestPermissions: (metrics: readonly HealthMetric[]) => Promise<void>;
  /** Returns the first date that is sure to be readable in full, or null if there is no limit. */
  getHistoryStartDate: (metric: HealthMetric) => Promise<LocalDate | null>;
  /** Returns totals that the platform has de-duplicated across devices. Days without data are omitted. */
  readDailyTotals: (metric: AggregatedMetric, dateRange: DateRange) => Promise<DailyTotal[]>;
  /** Returns the time asleep from every source, so the intervals can overlap. */
  readSleepIntervals: (dateRange: DateRange) => Promise<SleepInterval[]>;
  readSamples: (metric: SampleMetric, dateRange: DateRange) => Promise<HealthSample[]>;
  /** Opens the system app that holds the permissions, or its store page if it needs an update. */
  openSystemApp: () => Promise<void>;
}
