import { createFakeClock } from '../dev/fakes/fake-clock';
import { createFakeDevice } from '../dev/fakes/fake-device';
import { createFakeHealthStore } from '../dev/fakes/fake-health-store';
import { createFakeHomeWidget } from '../dev/fakes/fake-home-widget';
import { createFakeNotificationScheduler } from '../dev/fakes/fake-notification-scheduler';
import { NOW, TODAY } from '../dev/seeds/builders';
import type { SeedRecords } from '../dev/seeds/seed-records';
import { createTestDatabase } from './test-database';

/** The dependencies of the sync, notification and widget actions. */
export async function createHealthTestContext(records: SeedRecords = {}, now = NOW) {
  const clock = createFakeClock(now);
  const device = createFakeDevice();
  return {
    database: await createTestDatabase(records),
    clock,
    device,
    healthStore: createFakeHealthStore({ clock, device }),
    homeWidget: createFakeHomeWidget(clock),
    notificationScheduler: createFakeNotificationScheduler(clock),
    crashReporter: { setEnabled: jest.fn(), reportError: jest.fn() },
  };
}

export function buildHealthSample({ id = 'sample-1', dateTime = `${TODAY}T07:00`, value = 68.4 } = {}) {
  return { id, occurredAt: new Date(dateTime).getTime(), value };
}
