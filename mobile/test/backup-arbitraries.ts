import { getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { uniqBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import fc from 'fast-check';
import { BACKUP_TABLES, type BackupRows } from '../src/database/backup-tables';
import { askMessages, askThreads, goalHistory, profiles, SINGLETON_ID } from '../src/database/schema';
import { DEFAULT_SETTINGS } from '../src/domain/settings';
import { localDateArbitrary } from './arbitraries';

const THREAD_ID = 'thread';

const textArbitrary = fc.string({ unit: 'grapheme' });
// Adding 0 turns -0 into 0, as SQLite does.
const realArbitrary = fc.double({ noNaN: true, noDefaultInfinity: true }).map((value) => value + 0);

function buildValueArbitrary({ name, columnType, enumValues }: SQLiteColumn): fc.Arbitrary<unknown> {
  if (enumValues) return fc.constantFrom(...enumValues);
  if (name.endsWith('_date')) return localDateArbitrary;
  const arbitraries = {
    SQLiteInteger: fc.maxSafeInteger(),
    SQLiteReal: realArbitrary,
    SQLiteBoolean: fc.boolean(),
  };
  return arbitraries[columnType] ?? textArbitrary;
}

function buildRowsArbitrary(table: SQLiteTable, overrides = {}, minLength = 0) {
  const columns = getTableColumns(table);
  const uniqueKeys = Object.keys(columns).filter((key) => columns[key].primary || columns[key].isUnique);
  const valueArbitraries = mapValues(columns, (column) =>
    column.notNull ? buildValueArbitrary(column) : fc.option(buildValueArbitrary(column)),
  );
  return fc
    .array(fc.record({ ...valueArbitraries, ...overrides }), { minLength, maxLength: 5 })
    .map((rows) => uniqueKeys.reduce((uniqueRows, key) => uniqBy(uniqueRows, (row) => row[key]), rows));
}

/** Rows for every backed-up table, with any value that the column's type allows. */
export const backupRowsArbitrary = fc.record({
  ...mapValues(BACKUP_TABLES, (table) => buildRowsArbitrary(table)),
  profiles: buildRowsArbitrary(profiles, { id: fc.constant(SINGLETON_ID) }, 1),
  goalHistory: buildRowsArbitrary(goalHistory, {}, 1),
  settingValues: fc.shuffledSubarray(
    Object.entries(DEFAULT_SETTINGS)
      .filter(([key]) => key !== 'lastBackupAt')
      .map(([key, value]) => ({ key, value })),
  ),
  askThreads: buildRowsArbitrary(
    askThreads,
    {
      id: fc.constant(THREAD_ID),
      attachedReport: fc.option(
        fc.record({
          periodSize: fc.constant('week'),
          startDate: localDateArbitrary,
          endDate: localDateArbitrary,
          days: fc.array(fc.record({ date: localDateArbitrary, intakeKcal: realArbitrary })),
        }),
      ),
    },
    1,
  ),
  askMessages: buildRowsArbitrary(askMessages, {
    threadId: fc.constant(THREAD_ID),
    sources: fc.array(fc.record({ title: textArbitrary, url: textArbitrary })),
  }),
}) as fc.Arbitrary<BackupRows>;
