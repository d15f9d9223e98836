import {
  registrationRequestSchema,
  registrationResponseSchema,
  type RegistrationRequest,
  type RegistrationResponse,
} from '@calorie-balance/contracts/installations';
import { API_PATHS } from '@calorie-balance/contracts/routes';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { createRateLimiter } from '../limits/rate-limiter';
import { createInstallation } from './installations';
import { getNetworkAddress } from './network-address';

export function registerInstallationRoute(
  server: FastifyInstance,
  { database, limits, getNow }: ServerDependencies,
): void {
  const registrationLimiter = createRateLimiter(database, {
    name: 'registrations',
    maxCount: limits.registrationsPerHour,
    window: 'hour',
    errorCode: 'too_many_registrations',
  });

  server.post<{ Body: RegistrationRequest }>(
    API_PATHS.installations,
    {
      schema: {
        body: registrationRequestSchema,
        response: { 201: registrationResponseSchema },
        security: [],
      },
    },
    async (request, reply): Promise<RegistrationResponse> => {
      await registrationLimiter.consume(getNetworkAddress(request.ip));
      const token = await createInstallation(database, request.body, getNow());
      if (token === null)
        throw new ApiError('installation_exists', 'body.installationId is already registered');
      reply.code(201);
      return { token };
    },
  );
}
