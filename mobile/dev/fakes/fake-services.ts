import type { Database } from '../../src/database/database';
import type { Language } from '../../src/domain/settings';
import type { PlatformControls } from '../../src/ui/platform-controls';
import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakeDatabaseFile, type FakeDatabaseFile } from './fake-database-file';
import { createFakeDevice, type FakeDevice } from './fake-device';

/** `Services` together with the methods that control each fake. */
export interface FakeServices {
  clock: FakeClock;
  controls: PlatformControls;
  databaseFile: FakeDatabaseFile;
  device: FakeDevice;
}

export interface FakeServiceOptions {
  controls: PlatformControls;
  createEmptyDatabase: () => Database;
  language: Language;
  now: Date;
}

export function createFakeServices({
  controls,
  createEmptyDatabase,
  language,
  now,
}: FakeServiceOptions): FakeServices {
  return {
    clock: createFakeClock(now),
    controls,
    databaseFile: createFakeDatabaseFile(createEmptyDatabase),
    device: createFakeDevice(language),
  };
}
