import { EXPENDITURE_HISTORY_DAY_COUNT } from './goal-suggestion';
import type { HealthMetric } from './health-metrics';
import {
  countDaysBetween,
  getLocalDate,
  getTrailingRange,
  type DateRange,
  type LocalDate,
} from './local-date';

export interface SyncProgress {
  isOnboarding: boolean;
  /** Epoch milliseconds. Null before the first sync. */
  lastSyncedAt: number | null;
}

const USUAL_DAY_COUNT = 7;
const FIRST_SYNC_DAY_COUNT = 365;

function getSyncDayCount(
  metric: HealthMetric,
  { isOnboarding, lastSyncedAt }: SyncProgress,
  today: LocalDate,
): number {
  // The goal step needs the completed days of its average, and the latest weight however old it is.
  if (isOnboarding && metric !== 'weight') return EXPENDITURE_HISTORY_DAY_COUNT + 1;
  if (lastSyncedAt === null) return FIRST_SYNC_DAY_COUNT;
  return Math.max(USUAL_DAY_COUNT, countDaysBetween(getLocalDate(new Date(lastSyncedAt)), today) + 1);
}

export function getSyncRange(metric: HealthMetric, progress: SyncProgress, today: LocalDate): DateRange {
  return getTrailingRange(today, getSyncDayCount(metric, progress, today));
}
