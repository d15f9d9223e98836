import type { DataServices } from '../../src/services/data-services';
import { createFakeBackupCipher, type FakeBackupCipher } from './fake-backup-cipher';
import type { FakeBaseServices } from './fake-base-services';
import { createFakeCrashReporter, type FakeCrashReporter } from './fake-crash-reporter';
import { createFakeFilePicker, type FakeFilePicker } from './fake-file-picker';

export interface FakeDataServices extends DataServices {
  backupCipher: FakeBackupCipher;
  crashReporter: FakeCrashReporter;
  filePicker: FakeFilePicker;
}

export function createFakeDataServices(base: FakeBaseServices): FakeDataServices {
  return {
    backupCipher: createFakeBackupCipher(),
    crashReporter: createFakeCrashReporter(),
    filePicker: createFakeFilePicker(),
  };
}
