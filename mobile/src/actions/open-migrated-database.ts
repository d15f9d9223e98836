import { migrateDatabase } from '../database/migrate-database';
import type { DatabaseFile, OpenDatabaseResult } from '../services/database-file';

export async function openMigratedDatabase(databaseFile: DatabaseFile): Promise<OpenDatabaseResult> {
  const result = await databaseFile.openDatabase();
  if (result.status === 'failed') return result;
  try {
    await migrateDatabase(result.database);
    return result;
  } catch {
    return { status: 'failed', reason: 'migrationFailed' };
  }
}
