import type { BackupContents } from '../database/backup-validation';
import type { Database } from '../database/database';
import type { Services } from '../services/services';
import { openMigratedDatabase } from './open-migrated-database';
import { restoreBackup } from './restore-backup';

/** Deletes a database file that cannot be opened, and returns a new one that holds `contents`. */
export async function recoverFromBackup(
  { databaseFile, installationStore }: Pick<Services, 'databaseFile' | 'installationStore'>,
  contents: BackupContents,
): Promise<Database> {
  await databaseFile.deleteDatabase();
  const result = await openMigratedDatabase(databaseFile);
  if (result.status === 'failed')
    throw new Error(`Opening a new database failed with reason ${result.reason}`);
  // The unreadable file held the point balance, so a token that this phone still has may own points.
  const installationToken = (await installationStore.readToken()) ?? contents.installationToken;
  await restoreBackup({ database: result.database, installationStore }, { ...contents, installationToken });
  return result.database;
}
