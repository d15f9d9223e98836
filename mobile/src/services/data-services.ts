import type { BackupCipher } from './backup-cipher';
import type { CrashReporter } from './crash-reporter';
import type { FilePicker } from './file-picker';

export interface DataServices {
  backupCipher: BackupCipher;
  crashReporter: CrashReporter;
  filePicker: FilePicker;
}
