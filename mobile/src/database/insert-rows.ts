import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { mapValues } from 'es-toolkit/object';
import type { Database } from './database';

/** Inserts any number of complete rows through one prepared statement. Call it in a transaction. */
export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): void {
  const columns: Record<string, SQLiteColumn> = getTableColumns(table);
  // Drizzle encodes a bare placeholder even when it is null, which stores the text "null" in a JSON
  // column. Wrapping the placeholder in SQL turns that encoding off, and the loop does it instead.
  const placeholders = mapValues(columns, (_, key) => sql`${sql.placeholder(key)}`);
  const statement = database
    .insert(table)
    .values(placeholders as SQLiteInsertValue<Table>)
    .prepare();
  for (const row of rows) {
    statement.run(
      mapValues(columns, (column, key) => (row[key] === null ? null : column.mapToDriverValue(row[key]))),
    );
  }
}
