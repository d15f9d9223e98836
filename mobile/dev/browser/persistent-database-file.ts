import { drizzle } from 'drizzle-orm/sql-js';
import { debounce } from 'es-toolkit/function';
import { del, get, set } from 'idb-keyval';
import type { SqlJsStatic } from 'sql.js';
import type { DatabaseFile } from '../../src/services/database-file';

const STORAGE_KEY = 'database';

/** An unencrypted in-memory SQLite database that is copied to IndexedDB after each write. */
export async function createPersistentDatabaseFile(sqlJs: SqlJsStatic): Promise<DatabaseFile> {
  let connection = new sqlJs.Database(await get<Uint8Array>(STORAGE_KEY));

  // Transactions are synchronous, so the timer always fires outside one.
  const scheduleCopy = debounce(() => {
    void set(STORAGE_KEY, connection.export());
    // export() reopens the connection, which resets its pragmas.
    connection.run('PRAGMA foreign_keys = ON');
  }, 0);

  function logQuery(query: string): void {
    if (!/^\s*select/i.test(query)) scheduleCopy();
  }

  return {
    openDatabase: async () => ({ status: 'opened', database: drizzle(connection, { logger: { logQuery } }) }),
    async deleteDatabase() {
      connection = new sqlJs.Database();
      await del(STORAGE_KEY);
    },
  };
}
