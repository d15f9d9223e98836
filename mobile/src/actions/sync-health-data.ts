import { difference } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { withTimeout } from 'es-toolkit/promise';
import type { Database } from '../database/database';
import { saveDailyTotals } from '../database/health-days';
import { applySampleRead } from '../database/health-samples';
import { findHealthSyncState, saveHealthSyncState } from '../database/health-sync-states';
import { findProfile } from '../database/profile';
import { getSettings } from '../database/settings';
import { listEnabledMetrics, type HealthMetric, type HealthSyncStatus } from '../domain/health-metrics';
import { getSyncRange, type SyncProgress } from '../domain/health-sync-range';
import { buildInstant, getLocalDate } from '../domain/local-date';
import type { AppDependencies } from '../services/services';
import { readHealthMetric, type HealthRead } from './read-health-metric';

type Dependencies = Pick<AppDependencies, 'database' | 'healthStore' | 'clock'>;
type ReadOutcome = { status: 'synced'; read: HealthRead } | { status: Exclude<HealthSyncStatus, 'synced'> };

const READ_TIMEOUT_MS = 60_000;

function getSyncProgress(database: Database, metric: HealthMetric): SyncProgress & { recordKeys: string[] } {
  const state = findHealthSyncState(database, metric);
  return {
    isOnboarding: findProfile(database) === null,
    lastSyncedAt: state?.lastSyncedAt ?? null,
    recordKeys: state?.recordKeys ?? [],
  };
}

async function attemptRead(
  dependencies: Dependencies,
  metric: HealthMetric,
  progress: SyncProgress,
): Promise<ReadOutcome> {
  const { healthStore, clock } = dependencies;
  const availability = await healthStore.getAvailability();
  if (availability !== 'available') return { status: availability };
  const permission = await healthStore.getPermission(metric);
  if (permission !== 'granted') return { status: permission };
  const dateRange = getSyncRange(metric, progress, getLocalDate(clock.getNow()));
  const isFirstSync = progress.lastSyncedAt === null;
  return { status: 'synced', read: await readHealthMetric(dependencies, metric, dateRange, { isFirstSync }) };
}

/**
 * Stores `read` and returns its record keys. Only a record that the previous read returned can be
 * removed, so values restored from another phone survive a health store that lacks them.
 */
function storeRead(database: Database, read: HealthRead, previousKeys: string[], syncedAt: number): string[] {
  const { records, dateRange, completeFromDate } = read;
  if (records.kind === 'samples') {
    const { metric, samples } = records;
    const completeFrom = buildInstant(completeFromDate).getTime();
    applySampleRead(database, metric, dateRange, { samples, previousIds: previousKeys, completeFrom });
    return samples.map(({ id }) => id);
  }
  const dates = records.totals.map(({ localDate }) => localDate);
  const clearedTotals = difference(previousKeys, dates)
    .filter((localDate) => localDate >= completeFromDate && localDate <= dateRange.endDate)
    .map((localDate) => ({ localDate, value: null }));
  saveDailyTotals(database, records.metric, [...records.totals, ...clearedTotals], syncedAt);
  return dates;
}

async function syncMetric(dependencies: Dependencies, metric: HealthMetric): Promise<void> {
  const { database, clock } = dependencies;
  const startedAt = clock.getNow().getTime();
  const progress = getSyncProgress(database, metric);
  const outcome = await withTimeout(() => attemptRead(dependencies, metric, progress), READ_TIMEOUT_MS).catch(
    (): ReadOutcome => ({ status: 'failed' }),
  );
  // A restore or "Delete all data" during the read has replaced the data that it was planned for.
  if (!isEqual(getSyncProgress(database, metric), progress)) return;

  const { lastSyncedAt, recordKeys, isOnboarding } = progress;
  if (outcome.status !== 'synced') {
    saveHealthSyncState(database, { metric, status: outcome.status, lastSyncedAt, recordKeys });
    return;
  }
  database.transaction((transaction) => {
    saveHealthSyncState(transaction, {
      metric,
      status: 'synced',
      // Onboarding reads only recent days, which leaves the first sync still to be done.
      lastSyncedAt: isOnboarding ? null : startedAt,
      recordKeys: storeRead(transaction, outcome.read, recordKeys, startedAt),
    });
  });
}

/** Syncs each enabled metric on its own. A read that fails changes nothing but that metric's status. */
export async function syncHealthData(dependencies: Dependencies): Promise<void> {
  const metrics = listEnabledMetrics(getSettings(dependencies.database));
  await Promise.all(metrics.map((metric) => syncMetric(dependencies, metric)));
}
