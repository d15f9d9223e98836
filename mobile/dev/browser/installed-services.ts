import type { SqlJsStatic } from 'sql.js';
import { createSystemClock } from '../../src/adapters/system-clock';
import type { Services } from '../../src/services/services';
import { createFakeServices, type FakeServiceOptions } from '../fakes/fake-services';
import { createPersistentDatabaseFile } from './persistent-database-file';

/** The preview without a scenario: the real time, and records that survive a reload. */
export async function createInstalledServices(
  sqlJs: SqlJsStatic,
  options: Omit<FakeServiceOptions, 'now'>,
): Promise<Services> {
  const systemClock = createSystemClock();
  const fakes = createFakeServices({ ...options, now: systemClock.getNow() });
  systemClock.subscribeToMinutes(() => fakes.clock.setNow(systemClock.getNow()));
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) fakes.device.enterForeground();
  });

  return {
    ...fakes,
    clock: systemClock,
    databaseFile: await createPersistentDatabaseFile(sqlJs),
    device: { ...fakes.device, generateId: () => crypto.randomUUID() },
  };
}
