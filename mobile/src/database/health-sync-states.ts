import type { HealthSyncState } from '../domain/health-metrics';
import type { Database } from './database';
import { healthSyncStates } from './schema';

export function listHealthSyncStates(database: Database): HealthSyncState[] {
  return database.select().from(healthSyncStates).all() as HealthSyncState[];
}
