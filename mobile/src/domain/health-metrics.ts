import type { HealthDay } from './health-day';
import type { Settings } from './settings';

/** The metrics that the balance and the weight log use. */
export const CORE_HEALTH_METRICS = ['activeEnergy', 'restingEnergy', 'weight', 'bodyFat'] as const;
/** The metrics that each have a switch in the app. */
export const OPTIONAL_HEALTH_METRICS = ['steps', 'sleep', 'water'] as const;
export const HEALTH_METRICS = [...CORE_HEALTH_METRICS, ...OPTIONAL_HEALTH_METRICS] as const;

export type HealthMetric = (typeof HEALTH_METRICS)[number];
export type OptionalHealthMetric = (typeof OPTIONAL_HEALTH_METRICS)[number];
/** Stored as individual readings. */
export type SampleMetric = 'weight' | 'bodyFat';
/** Stored as one total for each day. */
export type DailyMetric = Exclude<HealthMetric, SampleMetric>;

export const HEALTH_DAY_FIELDS = {
  activeEnergy: 'activeKcal',
  restingEnergy: 'restingKcal',
  steps: 'stepCount',
  sleep: 'sleepMinutes',
  water: 'waterMl',
} as const satisfies Record<DailyMetric, keyof HealthDay>;

export const SWITCH_SETTING_KEYS = {
  steps: 'isStepsEnabled',
  sleep: 'isSleepEnabled',
  water: 'isWaterEnabled',
} as const satisfies Record<OptionalHealthMetric, keyof Settings>;

/** `updateRequired` means that Health Connect is missing or outdated; Android does not say which. */
export type HealthUnavailability = 'unsupported' | 'updateRequired';

/** HealthKit answers a denied read with no samples, which gives `deniedOrEmpty`. */
export type HealthPermission = 'granted' | 'notRequested' | 'denied' | 'deniedOrEmpty';

/** The outcome of the latest attempt to read a metric. */
export type HealthSyncStatus =
  'synced' | 'failed' | Exclude<HealthPermission, 'granted'> | HealthUnavailability;

export interface HealthSyncState {
  metric: HealthMetric;
  status: HealthSyncStatus;
  /** The time of the latest successful sync in epoch milliseconds. Null until the history has been read. */
  lastSyncedAt: number | null;
  /** The sample IDs or dates that the latest successful read returned. */
  recordKeys: string[];
}

/** `pending` lasts until the first attempt to read the metric has ended. */
export type HealthMetricState = HealthSyncStatus | 'switchedOff' | 'pending';

export function isSampleMetric(metric: HealthMetric): metric is SampleMetric {
  return metric === 'weight' || metric === 'bodyFat';
}

export function listEnabledMetrics(settings: Settings): HealthMetric[] {
  return [
    ...CORE_HEALTH_METRICS,
    ...OPTIONAL_HEALTH_METRICS.filter((metric) => settings[SWITCH_SETTING_KEYS[metric]]),
  ];
}
