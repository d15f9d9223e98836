import { eq } from 'drizzle-orm';
import type { HealthMetric, HealthSyncState } from '../domain/health-metrics';
import type { Database } from './database';
import { healthSyncStates } from './schema';

export function listHealthSyncStates(database: Database): HealthSyncState[] {
  return database.select().from(healthSyncStates).all();
}

export function findHealthSyncState(database: Database, metric: HealthMetric): HealthSyncState | null {
  return database.select().from(healthSyncStates).where(eq(healthSyncStates.metric, metric)).get() ?? null;
}

export function saveHealthSyncState(database: Database, state: HealthSyncState): void {
  database
    .insert(healthSyncStates)
    .values(state)
    .onConflictDoUpdate({ target: healthSyncStates.metric, set: state })
    .run();
}
