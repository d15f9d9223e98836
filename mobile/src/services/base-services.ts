import type { PlatformControls } from '../ui/platform-controls';
import type { Clock } from './clock';
import type { DatabaseFile } from './database-file';
import type { Device } from './device';
import type { InstallationStore } from './installation-store';
import type { Network } from './network';

export interface BaseServices {
  clock: Clock;
  controls: PlatformControls;
  databaseFile: DatabaseFile;
  device: Device;
  installationStore: InstallationStore;
  network: Network;
}
