import type { Database } from '../../src/database/database';
import { migrateDatabase } from '../../src/database/migrate-database';
import type { DatabaseFailure, DatabaseFile } from '../../src/services/database-file';

export interface FakeDatabaseFile extends DatabaseFile {
  /** Returns the migrated database, so that it can be seeded before the app opens it. */
  prepareDatabase: () => Promise<Database>;
  /** Makes `openDatabase` fail until this is called with null or the file is deleted. */
  setFailure: (reason: DatabaseFailure | null) => void;
}

export function createFakeDatabaseFile(createEmptyDatabase: () => Database): FakeDatabaseFile {
  let database = createEmptyDatabase();
  let failure: DatabaseFailure | null = null;
  return {
    openDatabase: async () =>
      failure ? { status: 'failed', reason: failure } : { status: 'opened', database },
    async deleteDatabase() {
      database = createEmptyDatabase();
      failure = null;
    },
    async prepareDatabase() {
      await migrateDatabase(database);
      return database;
    },
    setFailure(reason) {
      failure = reason;
    },
  };
}
