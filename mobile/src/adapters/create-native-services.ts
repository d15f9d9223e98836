import type { Services } from '../services/services';
import { createNativeControls } from './controls/native-controls';
import { createExpoDevice } from './expo-device';
import { createEncryptedDatabaseFile } from './sqlcipher/encrypted-database-file';
import { createSystemClock } from './system-clock';

export function createNativeServices(): Services {
  return {
    clock: createSystemClock(),
    controls: createNativeControls(),
    databaseFile: createEncryptedDatabaseFile(),
    device: createExpoDevice(),
  };
}
