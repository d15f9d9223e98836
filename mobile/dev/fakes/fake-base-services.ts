import type { Database } from '../../src/database/database';
import type { Language } from '../../src/domain/settings';
import type { InstallationStore } from '../../src/services/installation-store';
import type { PlatformControls } from '../../src/ui/platform-controls';
import { createFakeAccount, type FakeAccount } from './fake-account';
import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakeDatabaseFile, type FakeDatabaseFile } from './fake-database-file';
import { createFakeDevice, type FakeDevice } from './fake-device';
import { createFakeInstallationStore } from './fake-installation-store';
import { createFakeNetwork, type FakeNetwork } from './fake-network';

/** `Services` together with the methods that control each fake. */
export interface FakeBaseServices {
  clock: FakeClock;
  controls: PlatformControls;
  databaseFile: FakeDatabaseFile;
  device: FakeDevice;
  installationStore: InstallationStore;
  network: FakeNetwork;
  account: FakeAccount;
}

export interface FakeServiceOptions {
  controls: PlatformControls;
  createEmptyDatabase: () => Database;
  language: Language;
  now: Date;
}

export function createFakeBaseServices({
  controls,
  createEmptyDatabase,
  language,
  now,
}: FakeServiceOptions): FakeBaseServices {
  const clock = createFakeClock(now);
  return {
    clock,
    account: createFakeAccount(clock),
    installationStore: createFakeInstallationStore(),
    network: createFakeNetwork(),
    controls,
    databaseFile: createFakeDatabaseFile(createEmptyDatabase),
    device: createFakeDevice(language),
  };
}
