import { errorResponseSchema } from '@calorie-balance/contracts/errors';
import swagger from '@fastify/swagger';
import { mapValues } from 'es-toolkit';
import type { FastifyInstance, FastifySchema } from 'fastify';
import Joi from 'joi';

function convertToJsonSchema(schema: unknown): unknown {
  return Joi.isSchema(schema) ? schema['~standard'].jsonSchema.input({ target: 'draft-2020-12' }) : schema;
}

function convertRouteSchema(schema: FastifySchema): FastifySchema {
  const responses = Object.assign({ default: errorResponseSchema }, schema.response);
  return {
    ...schema,
    body: convertToJsonSchema(schema.body),
    response: mapValues(responses, convertToJsonSchema),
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
