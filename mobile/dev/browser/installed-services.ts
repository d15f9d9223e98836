import type { SqlJsStatic } from 'sql.js';
import { createExpoPhotoPicker } from '../../src/adapters/ai/expo-photo-picker';
import { createHttpAiClient } from '../../src/adapters/ai/http-ai-client';
import { createApiClient } from '../../src/adapters/api-client';
import { createHttpPurchaseClient } from '../../src/adapters/plus/http-purchase-client';
import { createSystemClock } from '../../src/adapters/system-clock';
import type { InstallationStore } from '../../src/services/installation-store';
import type { Services } from '../../src/services/services';
import { createFakeServices, type FakeServiceOptions } from '../fakes/fake-services';
import { addBrowserBehavior } from './add-browser-behavior';
import { createPersistentBilling } from './persistent-billing';
import { createPersistentDatabaseFile } from './persistent-database-file';
import { createPersistentHealthStore } from './persistent-health-store';

const SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://127.0.0.1:8787';
const TOKEN_STORAGE_KEY = 'installation-token';

/** The preview without a scenario: the real time, the dev server, and records that survive a reload. */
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
    ...addBrowserBehavior(fakes),
    aiClient: createHttpAiClient(apiClient),
    billing: createPersistentBilling(fakes),
    clock: systemClock,
    databaseFile: await createPersistentDatabaseFile(sqlJs),
    device,
    healthStore: createPersistentHealthStore(fakes),
    installationStore,
    photoPicker: createExpoPhotoPicker((uri) => URL.revokeObjectURL(uri)),
    purchaseClient: createHttpPurchaseClient(apiClient),
  };
}
