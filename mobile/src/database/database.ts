import { between, sql, type Column, type SQL } from 'drizzle-orm';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import type { DateRange } from '../domain/local-date';

/** A connection or a transaction. Every query is synchronous. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** Orders rows that are otherwise equal by when they were inserted. */
export const INSERTION_ORDER = sql`rowid`;

export function matchDateRange(column: Column, { startDate, endDate }: DateRange): SQL {
  return between(column, startDate, endDate);
}
