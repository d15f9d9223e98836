import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { mapValues } from 'es-toolkit/object';
import Joi from 'joi';
import { STRICT_VALIDATION } from '../domain/backup-file';
import { mapInBatches, type BatchedTask } from '../domain/batched-task';
import { SETTING_SCHEMAS } from '../domain/settings-schemas';
import { BACKUP_TABLE_NAMES, BACKUP_TABLES, type BackupRows } from './backup-tables';
import { askMessages, askThreads, profiles, settingValues, SINGLETON_ID } from './schema';

/** The plaintext of a backup file. */
export interface BackupContents {
  /** Epoch milliseconds. */
  createdAt: number;
  installationToken: string | null;
  tables: BackupRows;
}

const textSchema = Joi.string().allow('');

// Joi's isoDate accepts February 30.
const localDateSchema = Joi.string()
  .pattern(/^\d{4}-\d{2}-\d{2}$/)
  .custom((text: string, helpers) => (isValid(parseISO(text)) ? text : helpers.error('any.invalid')));

const settingValueSchema = Joi.alternatives().conditional('key', {
  switch: Object.entries(SETTING_SCHEMAS).map(([key, schema]) => ({ is: key, then: schema })),
  otherwise: Joi.any(),
});

/** Schemas for the columns whose SQL type does not say what they hold. */
const COLUMN_SCHEMAS = new Map<SQLiteColumn, Joi.Schema>([
  [profiles.id, Joi.valid(SINGLETON_ID)],
  [settingValues.value, settingValueSchema],
  [
    askThreads.attachedReport,
    Joi.object({ startDate: localDateSchema, endDate: localDateSchema }).unknown().allow(null),
  ],
  [
    askMessages.sources,
    Joi.array().items(Joi.object({ title: textSchema, url: textSchema }).unknown().optional()),
  ],
]);

const contentsSchema = Joi.object<BackupContents>({
  createdAt: Joi.number(),
  installationToken: Joi.string().allow(null),
  tables: Joi.object({
    ...mapValues(BACKUP_TABLES, () => Joi.array()),
    profiles: Joi.array().length(1),
    goalHistory: Joi.array().min(1),
  }),
});

// The limits of the forms do not apply: a backup restores whatever the database held.
function buildValueSchema({ name, dataType, enumValues }: SQLiteColumn): Joi.Schema {
  if (enumValues) return Joi.valid(...enumValues);
  if (dataType === 'string') return name.endsWith('_date') ? localDateSchema : textSchema;
  if (dataType === 'number') return Joi.number().unsafe();
  if (dataType === 'boolean') return Joi.boolean();
  throw new TypeError(`Column ${name} has dataType ${dataType} and needs an entry in COLUMN_SCHEMAS`);
}

function buildColumnSchema(column: SQLiteColumn): Joi.Schema {
  const specificSchema = COLUMN_SCHEMAS.get(column);
  if (specificSchema) return specificSchema;
  return column.notNull ? buildValueSchema(column) : buildValueSchema(column).allow(null);
}

function buildRowSchema(table: SQLiteTable): Joi.Schema {
  return Joi.object(mapValues(getTableColumns(table), buildColumnSchema)).prefs(STRICT_VALIDATION);
}

function hasUniqueKeys(table: SQLiteTable, rows: Record<string, unknown>[]): boolean {
  return Object.entries(getTableColumns(table))
    .filter(([, column]) => column.primary || column.isUnique)
    .every(([key]) => {
      const values = rows.map((row) => row[key]).filter((value) => value !== null);
      return new Set(values).size === values.length;
    });
}

function satisfiesConstraints(tables: BackupRows): boolean {
  const threadIds = new Set(tables.askThreads.map(({ id }) => id));
  return (
    tables.askMessages.every(({ threadId }) => threadIds.has(threadId)) &&
    BACKUP_TABLE_NAMES.every((name) => hasUniqueKeys(BACKUP_TABLES[name], tables[name]))
  );
}

/** Returns `json` if every row fits its table, otherwise null. */
export function* validateBackupContents(json: unknown): BatchedTask<BackupContents | null> {
  const result = contentsSchema.validate(json, STRICT_VALIDATION);
  if (result.error) return null;
  const contents = result.value;

  const rowsWithSchemas = BACKUP_TABLE_NAMES.flatMap((name) => {
    const schema = buildRowSchema(BACKUP_TABLES[name]);
    return contents.tables[name].map((row: unknown) => ({ row, schema }));
  });
  const validities = yield* mapInBatches(rowsWithSchemas, ({ row, schema }) => !schema.validate(row).error);
  return !validities.includes(false) && satisfiesConstraints(contents.tables) ? contents : null;
}
