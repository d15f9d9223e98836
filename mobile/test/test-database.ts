import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';
import { seedRecords, type SeedRecords } from '../dev/seeds/seed-records';
import { migrateDatabase } from '../src/database/migrate-database';

export async function loadDatabaseFactory() {
  const sqlJs = await initSqlJs();
  return () => drizzle(new sqlJs.Database());
}

/** Returns real in-memory SQLite with the real migrations, a profile, goals and `records`. */
export async function createTestDatabase(records: SeedRecords = {}) {
  const createEmptyDatabase = await loadDatabaseFactory();
  const database = createEmptyDatabase();
  await migrateDatabase(database);
  seedRecords(database, records);
  return database;
}
