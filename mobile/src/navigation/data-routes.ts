import { BackupScreen } from '../features/backup/backup-screen';
import { ImportExportScreen } from '../features/import-export/import-export-screen';
import { PrivacyScreen } from '../features/settings/privacy-screen';

export const DATA_STACK_SCREENS = {
  Backup: BackupScreen,
  ImportExport: ImportExportScreen,
  Privacy: PrivacyScreen,
};

export const DATA_SHEET_SCREENS = {};
