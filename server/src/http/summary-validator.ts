import { aiRequestKeys } from '@calorie-balance/contracts/ai-request';
import { Ajv2020 } from 'ajv/dist/2020.js';
import type { FastifySchemaCompiler } from 'fastify';
import Joi from 'joi';
import { convertToJsonSchema } from './json-schema';
import { compileValidator } from './validator-compiler';

const ajv = new Ajv2020({
  formats: { uuid: (text: string) => !aiRequestKeys.requestId.validate(text).error },
});

/**
 * For bodies with a month of daily totals, where joi takes a fifth of the request's CPU time. Ajv
 * accepts a valid body by the same schema, and joi runs only to describe an invalid one.
 */
export const compileSummaryValidator: FastifySchemaCompiler<unknown> = ({ schema, ...route }) => {
  if (!Joi.isSchema(schema)) throw new TypeError(`The body schema of ${route.url} must be a joi schema`);
  const isValidBody = ajv.compile(convertToJsonSchema(schema));
  const validateWithJoi = compileValidator({ ...route, schema });
  return (body) => isValidBody(body) || validateWithJoi(body);
};
