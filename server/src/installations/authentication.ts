import { eq, sql } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { resetDailyUsage, type Account } from '../allowance/accounts';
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

const prepareInstallationQuery = memoize((database: Database) =>
  database
    .select({ id: installations.id, account: accounts })
    .from(installations)
    .innerJoin(accounts, eq(accounts.id, installations.accountId))
    .where(eq(installations.tokenHash, sql.placeholder('tokenHash')))
    .prepare('select_installation'),
);

/** Loads the installation of `token`, and resets its daily usage if midnight has passed. */
export async function loadInstallation(
  database: Database,
  token: string,
  now: number,
): Promise<Installation> {
  const [row] = await prepareInstallationQuery(database).execute({ tokenHash: calculateSha256(token) });
  if (!row) throw new ApiError('unauthorized', 'The bearer token belongs to no installation');
  if (now < row.account.resetsAt) return { ...row, token };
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
