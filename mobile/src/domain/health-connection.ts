import type { HealthSyncState, HealthUnavailability } from './health-metrics';

/** `noData`: HealthKit returned nothing for any metric, which may or may not be a denial. */
export type HealthConnectionStatus =
  'pending' | 'connected' | 'notConnected' | 'noData' | 'failed' | HealthUnavailability;

export interface HealthConnection {
  status: HealthConnectionStatus;
  /** The latest successful sync of any metric, in epoch milliseconds. */
  lastSyncedAt: number | null;
}

function getConnectionStatus(states: readonly HealthSyncState[]): HealthConnectionStatus {
  if (states.length === 0) return 'pending';
  const statuses = new Set(states.map(({ status }) => status));
  if (statuses.has('unsupported')) return 'unsupported';
  if (statuses.has('updateRequired')) return 'updateRequired';
  if (statuses.has('failed')) return 'failed';
  if (statuses.has('synced')) return 'connected';
  return statuses.has('deniedOrEmpty') ? 'noData' : 'notConnected';
}

export function summarizeConnection(states: readonly HealthSyncState[]): HealthConnection {
  const syncTimes = states.flatMap(({ lastSyncedAt }) => lastSyncedAt ?? []);
  return {
    status: getConnectionStatus(states),
    lastSyncedAt: syncTimes.length > 0 ? Math.max(...syncTimes) : null,
  };
}
