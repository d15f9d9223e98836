import { eq, sql } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { resetDailyUsage, type Account } from '../allowance/accounts';
import { createBatcher } from '../database/create-batcher';
import type { Database } from '../database/database';
import { accounts, installations } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { parseBearerToken } from '../http/bearer-token';
import { calculateSha256 } from './installations';

interface Installation {
  id: string;
  token: string;
  account: Account;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `requireAuthentication`. */
    installation: Installation;
  }
}

const getInstallationFinder = memoize((database: Database) => {
  const query = database
    .select({ id: installations.id, tokenHash: installations.tokenHash, account: accounts })
    .from(installations)
    .innerJoin(accounts, eq(accounts.id, installations.accountId))
    .where(sql`${installations.tokenHash} = ANY(${sql.placeholder('tokenHashes')})`)
    .prepare('select_installations');
  return createBatcher(async (tokenHashes: readonly string[]) => {
    const rows = await query.execute({ tokenHashes });
    return tokenHashes.map((tokenHash) => rows.find((row) => row.tokenHash === tokenHash));
  });
});

/** Loads the installation of `token`, and resets its daily usage if midnight has passed. */
export async function loadInstallation(
  database: Database,
  token: string,
  now: number,
): Promise<Installation> {
  const findInstallation = getInstallationFinder(database);
  const row = await findInstallation(calculateSha256(token));
  if (!row) throw new ApiError('unauthorized', 'The bearer token belongs to no installation');
  if (now < row.account.resetsAt) return { id: row.id, token, account: row.account };
  await resetDailyUsage(database, row.account, now);
  return loadInstallation(database, token, now);
}

export function requireAuthentication(
  server: FastifyInstance,
  { database, getNow }: ServerDependencies,
): void {
  server.decorateRequest('installation');
  // preParsing runs before the body is read, so an unknown client cannot make the server parse a photo.
  server.addHook('preParsing', async (request) => {
    const token = parseBearerToken(request.headers.authorization);
    request.installation = await loadInstallation(database, token, getNow());
  });
}
