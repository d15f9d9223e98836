import { between, sql, type Column, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { SelectedFieldsFlat, SQLiteSelectBuilder } from 'drizzle-orm/sqlite-core';
import { zipObject } from 'es-toolkit/array';
import type { DateRange } from '../domain/local-date';
import type { Database } from './database';
import { definePreparedQuery } from './prepared-query';

interface PreparedQuery {
  values: (placeholderValues: Record<string, unknown>) => unknown[][];
}

type CompleteQuery = (select: SQLiteSelectBuilder<SelectedFieldsFlat, 'sync', unknown>) => {
  prepare: () => PreparedQuery;
};

/** Matches the date range that the function from `defineRangeQuery` is called with. */
export function matchRequestedRange(column: Column): SQL {
  return between(column, sql.placeholder('startDate'), sql.placeholder('endDate'));
}

/**
 * Defines a query that returns a row for each day of up to a year. It is prepared once and skips
 * drizzle's row mapping, which takes longer than the SQL. `fields` must be text or numbers.
 */
export function defineRangeQuery<Fields extends SelectedFieldsFlat>(
  fields: Fields,
  completeQuery: CompleteQuery,
): (database: Database, dateRange: DateRange) => SelectResultFields<Fields>[] {
  const keys = Object.keys(fields);
  const getQuery = definePreparedQuery((database) =>
    completeQuery(database.select<SelectedFieldsFlat>(fields)).prepare(),
  );
  return (database, { startDate, endDate }) =>
    getQuery(database)
      .values({ startDate, endDate })
      .map((values) => zipObject(keys, values) as SelectResultFields<Fields>);
}
