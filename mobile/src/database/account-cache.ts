import type { AccountStatus } from '@calorie-balance/contracts/account';
import type { Database } from './database';
import { accountCache, SINGLETON_ID } from './schema';

/** A part is undefined until the server has sent it once. */
export function getCachedAccount(database: Database): Partial<AccountStatus> {
  const row = database.select().from(accountCache).get();
  return { entitlement: row?.entitlement ?? undefined, usage: row?.usage ?? undefined };
}

/** Stores the parts that are given and keeps the others. */
export function updateCachedAccount(
  database: Database,
  { entitlement, usage }: Partial<AccountStatus>,
): void {
  const row = { id: SINGLETON_ID, entitlement, usage };
  database.insert(accountCache).values(row).onConflictDoUpdate({ target: accountCache.id, set: row }).run();
}
