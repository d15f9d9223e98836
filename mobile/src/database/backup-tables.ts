import { count, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { mapValues } from 'es-toolkit/object';
import { INSERTION_ORDER, type Database } from './database';
import { insertRows } from './insert-rows';
import * as schema from './schema';

/** The keys are part of the backup format. A table comes after the tables that it references. */
export const BACKUP_TABLES = {
  profiles: schema.profiles,
  goalHistory: schema.goalHistory,
  settingValues: schema.settingValues,
  mealEntries: schema.mealEntries,
  exerciseEntries: schema.exerciseEntries,
  weightEntries: schema.weightEntries,
  bodyFatSamples: schema.bodyFatSamples,
  detachedHealthSamples: schema.detachedHealthSamples,
  healthDays: schema.healthDays,
  excludedDays: schema.excludedDays,
  savedMeals: schema.savedMeals,
  savedExercises: schema.savedExercises,
  cardConfigs: schema.cardConfigs,
  askThreads: schema.askThreads,
  askMessages: schema.askMessages,
};

/** Not backed up. They describe this phone's copy of the records, so they are emptied with it. */
export const DEVICE_STATE_TABLES = [schema.healthSyncStates, schema.estimateDrafts];

/** Not backed up and never emptied: the server decides the plan. */
export const SERVER_CACHE_TABLES = [schema.accountCache];

export type BackupTableName = keyof typeof BACKUP_TABLES;
export type BackupRows = { [Name in BackupTableName]: (typeof BACKUP_TABLES)[Name]['$inferSelect'][] };
export type RowCounts = Record<BackupTableName, number>;

export const BACKUP_TABLE_NAMES = Object.keys(BACKUP_TABLES) as BackupTableName[];

/** Reads in one transaction, so that a health sync cannot change the rows in between. */
export function readBackupRows(database: Database): BackupRows {
  return database.transaction((transaction) => {
    const readRows = (table: SQLiteTable): unknown[] =>
      transaction.select().from(table).orderBy(INSERTION_ORDER).all();
    return mapValues(BACKUP_TABLES, readRows) as BackupRows;
  });
}

export function countBackupRows(database: Database): RowCounts {
  return mapValues(
    BACKUP_TABLES,
    (table) => database.select({ rowCount: count() }).from(table).get()?.rowCount ?? 0,
  );
}

function deleteRows(database: Database): void {
  for (const table of [...Object.values(BACKUP_TABLES), ...DEVICE_STATE_TABLES]) database.delete(table).run();
}

/** Deletes every record and setting, and overwrites the pages that held them. */
export function eraseAllRows(database: Database): void {
  database.all(sql`PRAGMA secure_delete = ON`);
  database.transaction(deleteRows);
}

/** Replaces every record and setting, or changes nothing if a write fails. */
export function replaceAllRows(database: Database, rows: BackupRows): void {
  database.transaction((transaction) => {
    deleteRows(transaction);
    for (const name of BACKUP_TABLE_NAMES) insertRows(transaction, BACKUP_TABLES[name], rows[name]);
  });
}
