import { HEALTH_METRICS } from '../../src/domain/health-metrics';
import type { HealthStore } from '../../src/services/health-store';
import type { FakeServices } from '../fakes/fake-services';
import { generateDemoActivity } from '../seeds/demo-activity';

const STORAGE_KEY_PREFIX = 'health-permission-';

/** The health store of a fresh install: nothing is readable until the user connects, which survives a reload. */
export function createPersistentHealthStore({ healthStore, clock }: FakeServices): HealthStore {
  const updateRecords = (): void => healthStore.setRecords(generateDemoActivity(clock.getNow()));
  updateRecords();
  clock.subscribeToMinutes(updateRecords);
  healthStore.resetPermissions();
  void healthStore.requestPermissions(
    HEALTH_METRICS.filter((metric) => localStorage.getItem(STORAGE_KEY_PREFIX + metric)),
  );

  return {
    ...healthStore,
    requestPermissions(metrics) {
      for (const metric of metrics) localStorage.setItem(STORAGE_KEY_PREFIX + metric, 'granted');
      return healthStore.requestPermissions(metrics);
    },
  };
}
