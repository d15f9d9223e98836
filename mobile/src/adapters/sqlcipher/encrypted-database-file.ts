import { drizzle } from 'drizzle-orm/expo-sqlite';
import { File } from 'expo-file-system';
import {
  defaultDatabaseDirectory,
  deleteDatabaseAsync,
  openDatabaseSync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import type { DatabaseFailure, DatabaseFile, OpenDatabaseResult } from '../../services/database-file';
import { createDatabaseKey, readDatabaseKey } from './database-key';
import { StatementCachingDatabase } from './statement-caching-database';

const DATABASE_NAME = 'calorie-balance.db';

function hasDatabaseFile(): boolean {
  return new File(`file://${defaultDatabaseDirectory}`, DATABASE_NAME).exists;
}

/** Returns null if a file exists without its key: a new key would make that file unreadable for good. */
async function obtainKey(): Promise<string | null> {
  return (await readDatabaseKey()) ?? (hasDatabaseFile() ? null : createDatabaseKey());
}

/** Returns why the connection is unusable, or null. `PRAGMA key` must be its first statement. */
function unlockConnection(connection: SQLiteDatabase, key: string): DatabaseFailure | null {
  try {
    connection.execSync(`PRAGMA key = "x'${key}'"`);
    // A build without SQLCipher accepts PRAGMA key and then writes plain text.
    const statusRow = connection.getFirstSync<{ cipher_status: string }>('PRAGMA cipher_status');
    if (statusRow?.cipher_status !== '1') return 'encryptionUnavailable';
    // A wrong key fails only at the first read.
    connection.getFirstSync('SELECT count(*) FROM sqlite_master');
    connection.execSync('PRAGMA journal_mode = WAL');
    return null;
  } catch {
    return 'openFailed';
  }
}

export function createEncryptedDatabaseFile(): DatabaseFile {
  let connection: SQLiteDatabase | null = null;
  let pendingResult: Promise<OpenDatabaseResult> | null = null;

  function closeConnection(): void {
    connection?.closeSync();
    connection = null;
    pendingResult = null;
  }

  function openConnection(key: string | null): OpenDatabaseResult {
    if (key === null) return { status: 'failed', reason: 'keyMissing' };
    connection = openDatabaseSync(DATABASE_NAME);
    const reason = unlockConnection(connection, key);
    return reason
      ? { status: 'failed', reason }
      : { status: 'opened', database: drizzle(new StatementCachingDatabase(connection)) };
  }

  return {
    // The screens and a background task share one attempt, so that they cannot create two keys.
    async openDatabase() {
      pendingResult ??= obtainKey()
        .then(openConnection, (): OpenDatabaseResult => ({ status: 'failed', reason: 'keyUnavailable' }))
        .catch((): OpenDatabaseResult => ({ status: 'failed', reason: 'openFailed' }));
      const result = await pendingResult;
      if (result.status === 'failed') closeConnection();
      return result;
    },
    async deleteDatabase() {
      closeConnection();
      if (hasDatabaseFile()) await deleteDatabaseAsync(DATABASE_NAME);
    },
  };
}
