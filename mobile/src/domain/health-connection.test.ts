import { summarizeConnection } from './health-connection';
import type { HealthSyncState, HealthSyncStatus } from './health-metrics';

function buildState(status: HealthSyncStatus): HealthSyncState {
  return { metric: 'steps', status, lastSyncedAt: null, recordKeys: [] };
}

it.each<[HealthSyncStatus[], string]>([
  [[], 'pending'],
  [['denied', 'notRequested'], 'notConnected'],
  [['deniedOrEmpty', 'notRequested'], 'noData'],
  [['denied', 'synced'], 'connected'],
  [['synced', 'failed'], 'failed'],
])('summarizes the statuses %j as %s', (statuses, expectedStatus) => {
  expect(summarizeConnection(statuses.map(buildState)).status).toBe(expectedStatus);
});
