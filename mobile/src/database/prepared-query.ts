import type { Database } from './database';

/** Calls `prepareQuery` once for each database. Building a small query takes longer than running it. */
export function definePreparedQuery<Query>(
  prepareQuery: (database: Database) => Query,
): (database: Database) => Query {
  const preparedQueries = new WeakMap<Database, Query>();
  return (database) => {
    const query = preparedQueries.get(database) ?? prepareQuery(database);
    preparedQueries.set(database, query);
    return query;
  };
}
