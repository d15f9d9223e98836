import { createHash, randomBytes } from 'node:crypto';
import type { RegistrationRequest } from '@calorie-balance/contracts/installations';
import { getNextMidnight, resolveTimeZone } from '../allowance/next-midnight';
import type { Database } from '../database/database';

// The foreign key is checked at the end of the statement, when both rows exist.
const INSERT_INSTALLATION_SQL = `
  WITH installation AS (
    INSERT INTO installations (id, token_hash, linked_at, account_id)
    VALUES ($1, $2, $3, gen_random_uuid())
    ON CONFLICT (id) DO NOTHING
    RETURNING account_id
  )
  INSERT INTO accounts (id, time_zone, resets_at)
  SELECT account_id, $4, $5 FROM installation`;

export function calculateSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Creates an installation with a free account and returns its token, or null if the ID is registered. */
export async function createInstallation(
  database: Database,
  { installationId, timeZone: requestedTimeZone }: RegistrationRequest,
  now: number,
): Promise<string | null> {
  const token = randomBytes(32).toString('base64url');
  const timeZone = resolveTimeZone(requestedTimeZone);
  const { rowCount } = await database.$client.query({
    name: 'insert_installation',
    text: INSERT_INSTALLATION_SQL,
    values: [installationId, calculateSha256(token), now, timeZone, getNextMidnight(now, timeZone)],
  });
  return rowCount === 1 ? token : null;
}
