import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { noop } from 'es-toolkit';
import { Pool } from 'pg';

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = PgDatabase<NodePgQueryResultHKT>;

export const ADVISORY_LOCK_IDS = { migrations: 1, ledger: 2 } as const;

const CONNECTION_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 5000;

export function openDatabase(databaseUrl: string, poolSize = 10): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    // Client-side, for a server that stops responding without closing the connection.
    query_timeout: STATEMENT_TIMEOUT_MS + 1000,
  });
  // A dropped connection emits 'error', which ends the process unless it has a listener. The pool
  // discards that connection, and a query that was using it rejects with its own error.
  pool.on('error', noop);
  pool.on('connect', (client) => client.on('error', noop));
  return drizzle(pool, { casing: 'snake_case' });
}

/** Replaces `database.transaction`, which never returns its connection to the pool if BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  runStatements: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const result = await drizzle(client, { casing: 'snake_case' }).transaction(runStatements);
    client.release();
    return result;
  } catch (error) {
    // ROLLBACK may have failed too, so the connection is destroyed instead of reused.
    client.release(true);
    throw error;
  }
}
