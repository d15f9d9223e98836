import type { AccountStatus } from '@calorie-balance/contracts/account';
import { isEqual } from 'es-toolkit/predicate';
import { getCachedAccount } from '../database/account-cache';
import type { AppDependencies } from '../services/services';

type Dependencies = Pick<AppDependencies, 'aiClient' | 'database' | 'installationStore' | 'network'>;

/**
 * Returns the server's plan and usage, or null if they are unavailable or equal to the cache.
 * Without an installation token it sends nothing: the user has not yet used AI or made a purchase.
 */
export async function fetchAccountUpdate(dependencies: Dependencies): Promise<AccountStatus | null> {
  const { aiClient, database, installationStore, network } = dependencies;
  if (!network.isOnline() || (await installationStore.readToken()) === null) return null;

  const cachedAccount = getCachedAccount(database);
  const result = await aiClient.getUsage();
  if (result.status === 'failed') return null;
  // A purchase or an AI response that was cached during the request may be newer than `result`.
  if (!isEqual(getCachedAccount(database), cachedAccount)) return fetchAccountUpdate(dependencies);
  return isEqual(result.value, cachedAccount) ? null : result.value;
}
