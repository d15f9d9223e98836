import { accountStatusSchema } from '@calorie-balance/contracts/account';
import { API_PATHS } from '@calorie-balance/contracts/routes';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../dependencies';
import { calculateAccountStatus } from './accounts';

export function registerUsageRoute(server: FastifyInstance, { getNow }: ServerDependencies): void {
  server.get(API_PATHS.usage, { schema: { response: { 200: accountStatusSchema } } }, (request) =>
    calculateAccountStatus(request.installation.account, getNow()),
  );
}
