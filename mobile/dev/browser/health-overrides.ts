import type { HealthServices } from '../../src/services/health-services';
import type { OverrideContext } from './override-context';
import { createPersistentHealthStore } from './persistent-health-store';

export function createHealthOverrides({ fakes, apiClient }: OverrideContext): Partial<HealthServices> {
  return apiClient === null ? {} : { healthStore: createPersistentHealthStore(fakes) };
}
