import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './database';

/** Inserts any number of complete rows through one prepared statement. Call it in a transaction. */
export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): void {
  const columnKeys = Object.keys(getTableColumns(table));
  const placeholders = Object.fromEntries(columnKeys.map((key) => [key, sql.placeholder(key)]));
  const statement = database
    .insert(table)
    .values(placeholders as SQLiteInsertValue<Table>)
    .prepare();
  for (const row of rows) statement.run(row);
}
