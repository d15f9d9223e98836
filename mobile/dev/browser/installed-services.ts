import type { SqlJsStatic } from 'sql.js';
import { createApiClient } from '../../src/adapters/api-client';
import { createSystemClock } from '../../src/adapters/system-clock';
import type { InstallationStore } from '../../src/services/installation-store';
import type { Services } from '../../src/services/services';
import type { FakeServiceOptions } from '../fakes/fake-base-services';
import { createFakeServices } from '../fakes/fake-services';
import { createBrowserOverrides } from './browser-overrides';
import { createPersistentDatabaseFile } from './persistent-database-file';

const SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://127.0.0.1:8787';
const TOKEN_STORAGE_KEY = 'installation-token';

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

  const device = { ...fakes.device, generateId: (): string => crypto.randomUUID() };
  const installationStore: InstallationStore = {
    readToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_STORAGE_KEY, token),
  };
  const apiClient = createApiClient({ serverUrl: SERVER_URL, installationStore, device });

  return {
    ...fakes,
    ...createBrowserOverrides({ fakes, apiClient }),
    installationStore,
    clock: systemClock,
    databaseFile: await createPersistentDatabaseFile(sqlJs),
    device,
  };
}
