import { getTableName, isNull } from 'drizzle-orm';
import { buildMealEntry } from '../../dev/seeds/builders';
import { createTestDatabase } from '../../test/test-database';
import {
  BACKUP_TABLES,
  countBackupRows,
  DEVICE_STATE_TABLES,
  eraseAllRows,
  readBackupRows,
  replaceAllRows,
  SERVER_CACHE_TABLES,
} from './backup-tables';
import type { Database } from './database';
import { accountCache, askThreads, healthSyncStates } from './schema';

it('has a backup decision for every table', async () => {
  const database = await createTestDatabase();
  const decidedTables = [...Object.values(BACKUP_TABLES), ...DEVICE_STATE_TABLES, ...SERVER_CACHE_TABLES];

  const tableNames = database.values(
    `SELECT name FROM sqlite_master WHERE type = 'table' AND name != '__drizzle_migrations'`,
  );

  expect(decidedTables.map(getTableName).sort()).toEqual(tableNames.flat().sort());
});

it('erases every backed-up row', async () => {
  const database = await createTestDatabase({ meals: [buildMealEntry()], settings: { language: 'ja' } });

  eraseAllRows(database);

  expect(new Set(Object.values(countBackupRows(database)))).toEqual(new Set([0]));
});

describe.each([
  ['eraseAllRows', eraseAllRows],
  ['replaceAllRows', (database: Database) => replaceAllRows(database, readBackupRows(database))],
])('%s', (_, writeRows) => {
  it('empties the health sync states', async () => {
    const database = await createTestDatabase();
    database.insert(healthSyncStates).values({ metric: 'steps', status: 'synced', recordKeys: [] }).run();

    writeRows(database);

    expect(database.select().from(healthSyncStates).all()).toEqual([]);
  });

  it('keeps the cached account', async () => {
    const database = await createTestDatabase();
    database.insert(accountCache).values({ id: 1 }).run();

    writeRows(database);

    expect(database.select().from(accountCache).all()).toHaveLength(1);
  });
});

it('restores null in a JSON column as SQL NULL', async () => {
  const database = await createTestDatabase();
  const thread = { id: 'thread', title: 'Protein', createdAt: 0, updatedAt: 0, attachedReport: null };

  replaceAllRows(database, { ...readBackupRows(database), askThreads: [thread] });

  expect(database.select().from(askThreads).where(isNull(askThreads.attachedReport)).all()).toEqual([thread]);
});
