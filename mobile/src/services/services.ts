import type { Database } from '../database/database';
import type { PlatformControls } from '../ui/platform-controls';
import type { Clock } from './clock';
import type { DatabaseFile } from './database-file';
import type { Device } from './device';

/** Everything outside the app's own code. An entry point passes it to `createApp`. */
export interface Services {
  clock: Clock;
  controls: PlatformControls;
  databaseFile: DatabaseFile;
  device: Device;
}

/** The services together with the open database. */
export interface AppDependencies extends Services {
  database: Database;
}
