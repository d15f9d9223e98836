import {
  purchaseRequestSchema,
  purchaseResponseSchema,
  type PurchaseRequest,
  type PurchaseResponse,
} from '@calorie-balance/contracts/purchases';
import { API_PATHS } from '@calorie-balance/contracts/routes';
import type { FastifyInstance } from 'fastify';
import { calculateAccountStatus } from '../allowance/accounts';
import type { ServerDependencies } from '../dependencies';
import { loadInstallation } from '../installations/authentication';
import { createRateLimiter } from '../limits/rate-limiter';
import { acknowledgeEntry } from './acknowledgements';
import { recordPurchase } from './ledger';

export function registerPurchaseRoute(server: FastifyInstance, dependencies: ServerDependencies): void {
  const { database, stores, limits, getNow } = dependencies;
  const attemptLimiter = createRateLimiter(database, {
    name: 'purchase attempts',
    maxCount: limits.attemptsPerHour,
    window: 'hour',
    errorCode: 'too_many_attempts',
  });

  server.post<{ Body: PurchaseRequest }>(
    API_PATHS.purchases,
    { schema: { body: purchaseRequestSchema, response: { 200: purchaseResponseSchema } } },
    async ({ body, installation, log }): Promise<PurchaseResponse> => {
      await attemptLimiter.consume(installation.id);
      const verification = await stores[body.store].verifyPurchase(body);
      const now = getNow();
      if (verification.status === 'pending') {
        return { status: 'pending', ...calculateAccountStatus(installation.account, now) };
      }

      const { purchase } = verification;
      const entry = await recordPurchase(database, { purchase, installationId: installation.id, now });
      await acknowledgeEntry(dependencies, entry, log);
      const { account } = await loadInstallation(database, installation.token, now);
      return { status: 'recorded', ...calculateAccountStatus(account, now) };
    },
  );
}
