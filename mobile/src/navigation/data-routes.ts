import { BackupScreen } from '../features/backup/backup-screen';
import { CreateBackupScreen } from '../features/backup/create-backup-screen';
import { RestoreScreen } from '../features/backup/restore-screen';
import { ImportExportScreen } from '../features/import-export/import-export-screen';
import { ImportScreen } from '../features/import-export/import-screen';
import { PrivacyScreen } from '../features/settings/privacy-screen';

export const DATA_STACK_SCREENS = {
  Backup: BackupScreen,
  CreateBackup: CreateBackupScreen,
  Restore: RestoreScreen,
  ImportExport: ImportExportScreen,
  Import: ImportScreen,
  Privacy: PrivacyScreen,
};

export const DATA_SHEET_SCREENS = {};
