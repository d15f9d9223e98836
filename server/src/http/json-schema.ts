import type { Schema } from 'joi';

export function convertToJsonSchema(schema: Schema): Record<string, unknown> {
  return schema['~standard'].jsonSchema.input({ target: 'draft-2020-12' });
}
