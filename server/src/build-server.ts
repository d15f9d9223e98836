import Fastify, { type FastifyInstance } from 'fastify';
import { createAiRequestRunner } from './ai/ai-request-runner';
import { registerUsageRoute } from './allowance/usage-route';
import { registerAskRoute } from './ask/ask-route';
import type { ServerDependencies } from './dependencies';
import { registerEstimateRoutes } from './estimates/estimate-routes';
import { ApiError } from './http/api-error';
import { registerConnectionDraining } from './http/connection-draining';
import { handleError } from './http/error-handler';
import { registerHealthRoutes } from './http/health-routes';
import { serializeError, serializeRequest } from './http/log-serializers';
import { registerOpenApi } from './http/openapi';
import { compileValidator } from './http/validator-compiler';
import { requireAuthentication } from './installations/authentication';
import { registerInstallationRoute } from './installations/installation-route';
import { BODY_LIMIT_BYTES } from './limits/limits';
import { scheduleMaintenance } from './maintenance';
import { registerNotificationRoutes } from './purchases/notification-routes';
import { registerPurchaseRoute } from './purchases/purchase-route';

export interface ServerOptions {
  logLevel?: string;
  /** Defaults to standard output. */
  logStream?: { write: (line: string) => void };
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies?: string;
}

const UPLOAD_TIMEOUT_MS = 30_000;

export async function buildServer(
  dependencies: ServerDependencies,
  { logLevel = 'info', logStream, trustedProxies }: ServerOptions = {},
): Promise<FastifyInstance> {
  const server = Fastify({
    logger: {
      level: logLevel,
      stream: logStream,
      serializers: { req: serializeRequest, err: serializeError },
    },
    bodyLimit: BODY_LIMIT_BYTES.default,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    trustProxy: trustedProxies,
    frameworkErrors: handleError,
  });
  server.setValidatorCompiler(compileValidator);
  // Response schemas are joi schemas, which only the OpenAPI document reads.
  server.setSerializerCompiler(() => JSON.stringify);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches the method and path');
  });
  registerConnectionDraining(server);
  scheduleMaintenance(server, dependencies);

  await registerOpenApi(server);
  registerHealthRoutes(server, dependencies);
  registerInstallationRoute(server, dependencies);
  registerNotificationRoutes(server, dependencies);

  void server.register(async (authenticatedScope) => {
    const runAiRequest = createAiRequestRunner(dependencies);
    requireAuthentication(authenticatedScope, dependencies);
    registerUsageRoute(authenticatedScope, dependencies);
    registerEstimateRoutes(authenticatedScope, dependencies.estimateProvider, runAiRequest);
    registerAskRoute(authenticatedScope, dependencies.askProvider, runAiRequest);
    registerPurchaseRoute(authenticatedScope, dependencies);
  });
  return server;
}
