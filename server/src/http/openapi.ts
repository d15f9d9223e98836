import { errorResponseSchema } from '@calorie-balance/contracts/errors';
import swagger from '@fastify/swagger';
import { mapValues } from 'es-toolkit';
import type { FastifyInstance, FastifySchema } from 'fastify';
import Joi from 'joi';
import { convertToJsonSchema } from './json-schema';

function convertJoiSchema(schema: unknown): unknown {
  return Joi.isSchema(schema) ? convertToJsonSchema(schema) : schema;
}

function convertRouteSchema(schema: FastifySchema): FastifySchema {
  const responses = Object.assign({ default: errorResponseSchema }, schema.response);
  return {
    ...schema,
    body: convertJoiSchema(schema.body),
    response: mapValues(responses, convertJoiSchema),
  };
}

/** Serves an OpenAPI document for the routes that are registered after this call. */
export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Calorie Balance API', version: '1' },
      components: { securitySchemes: { installationToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ installationToken: [] }],
    },
    transform: ({ schema = {}, url }) => ({ url, schema: convertRouteSchema(schema) }),
  });
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
}
