import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { buildDatabaseUrl, createDatabase, dropDatabase, executeStatement } from '../dev/local-database';
import type { Database } from '../src/database/database';
import { migrateDatabase } from '../src/database/migrate-database';

const TABLES_IN_DELETION_ORDER = ['rate_limits', 'reservations', 'purchases', 'installations', 'accounts'];

export function generateDatabaseName(): string {
  return `calorie_balance_test_${randomUUID().replaceAll('-', '')}`;
}

/** Gives the calling test file a migrated database that is empty before each test, and returns its URL. */
export function setUpTestDatabase(): string {
  const databaseName = generateDatabaseName();
  const databaseUrl = buildDatabaseUrl(databaseName);
  beforeAll(async () => {
    await createDatabase(databaseName);
    // On a slow disk, one flush per commit would push 200 concurrent requests past the pool's timeout.
    await executeStatement(`ALTER DATABASE ${databaseName} SET synchronous_commit = off`);
    await migrateDatabase(databaseUrl);
  });
  beforeEach(() =>
    executeStatement(TABLES_IN_DELETION_ORDER.map((table) => `DELETE FROM ${table}`).join(';'), databaseUrl),
  );
  afterAll(() => dropDatabase(databaseName));
  return databaseUrl;
}

/** Returns every row of every table as JSON text. */
export async function dumpTables(database: Database): Promise<string> {
  const results = await Promise.all(
    TABLES_IN_DELETION_ORDER.map((table) => database.execute(`SELECT * FROM ${table}`)),
  );
  return JSON.stringify(results.map(({ rows }) => rows));
}
