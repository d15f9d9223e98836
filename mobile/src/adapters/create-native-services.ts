import type { Services } from '../services/services';
import { createAiServices } from './ai/create-ai-services';
import { createApiClient } from './api-client';
import { SERVER_URL } from './build-settings';
import { createNativeControls } from './controls/native-controls';
import { createDataServices } from './data/create-data-services';
import { createExpoDevice } from './expo-device';
import { createExpoNetwork } from './expo-network';
import { createFoodServices } from './food/create-food-services';
import { createHealthServices } from './health/create-health-services';
import { createPlusServices } from './plus/create-plus-services';
import { createSecureInstallationStore } from './secure-installation-store';
import { createSharingServices } from './sharing/create-sharing-services';
import { createEncryptedDatabaseFile } from './sqlcipher/encrypted-database-file';
import { createSystemClock } from './system-clock';

export function createNativeServices(): Services {
  const base = {
    clock: createSystemClock(),
    controls: createNativeControls(),
    databaseFile: createEncryptedDatabaseFile(),
    device: createExpoDevice(),
    installationStore: createSecureInstallationStore(),
    network: createExpoNetwork(),
  };
  const apiClient = createApiClient({ ...base, serverUrl: SERVER_URL });
  return {
    ...base,
    ...createHealthServices(base),
    ...createSharingServices(base),
    ...createAiServices(base, apiClient),
    ...createPlusServices(base, apiClient),
    ...createDataServices(base),
    ...createFoodServices(base),
  };
}
