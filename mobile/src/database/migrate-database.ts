import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { Database } from './database';
import migrations from './migrations/migrations';

/** Applies pending migrations in one transaction, then enables foreign keys. */
export async function migrateDatabase(database: Database): Promise<void> {
  // The Expo migrator uses only the dialect and session, which every synchronous driver has.
  await migrate(database as Parameters<typeof migrate>[0], migrations);
  // Foreign keys stay off during migrations: rebuilding a parent table would cascade deletions.
  database.run(sql`PRAGMA foreign_keys = ON`);
}
