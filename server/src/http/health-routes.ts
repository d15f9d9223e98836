import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../dependencies';

export function registerHealthRoutes(server: FastifyInstance, { database }: ServerDependencies): void {
  const options = { logLevel: 'warn', schema: { security: [] } } as const;

  server.get('/health', options, () => ({ status: 'ok' }));

  server.get('/ready', options, async () => {
    await database.execute(sql`SELECT 1`);
    return { status: 'ok' };
  });
}
