import cors from '@fastify/cors';
import { DatabaseError } from 'pg';
import { buildServer } from '../src/build-server';
import { openDatabase } from '../src/database/database';
import { migrateDatabase } from '../src/database/migrate-database';
import { DEFAULT_LIMITS } from '../src/limits/limits';
import { createFakeDependencies } from './fake-dependencies';
import { createDatabase, DATABASE_URL, executeStatement, getDatabaseName } from './local-database';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

async function ensureDatabaseExists(): Promise<void> {
  try {
    await executeStatement('SELECT 1', DATABASE_URL);
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_SQLSTATE)) throw error;
    await createDatabase(getDatabaseName(DATABASE_URL));
  }
}

try {
  await ensureDatabaseExists();
} catch (error) {
  const reason = error instanceof DatabaseError ? error.message : 'no connection';
  console.log(
    `PostgreSQL is unreachable at ${new URL(DATABASE_URL).host} (${reason}), so AI and purchases are off. Start PostgreSQL or set DATABASE_URL, then run "npm run dev" again.`,
  );
  process.exit(0);
}
await migrateDatabase(DATABASE_URL);

const server = await buildServer(
  {
    ...createFakeDependencies(openDatabase(DATABASE_URL)),
    // Every browser profile and end-to-end test registers from the same loopback address.
    limits: { ...DEFAULT_LIMITS, registrationsPerHour: 10_000 },
  },
  { logLevel: 'warn' },
);
await server.register(cors, { origin: LOOPBACK_ORIGIN_PATTERN });
const serverUrl = await server.listen({ host: '127.0.0.1', port: Number(process.env.PORT ?? 8787) });
console.log(`Server listening on ${serverUrl} with fake AI providers and a fake store.`);
