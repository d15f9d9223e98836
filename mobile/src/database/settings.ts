import { sql } from 'drizzle-orm';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { Database } from './database';
import { definePreparedQuery } from './prepared-query';
import { settingValues } from './schema';

const getSettingsQuery = definePreparedQuery((database) => database.select().from(settingValues).prepare());

export function getSettings(database: Database): Settings {
  const rows = getSettingsQuery(database).all();
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map(({ key, value }) => [key, value])) };
}

export function updateSettings(database: Database, changes: Partial<Settings>): void {
  const rows = Object.entries(changes).map(([key, value]) => ({ key, value }));
  if (rows.length === 0) return;
  database
    .insert(settingValues)
    .values(rows)
    .onConflictDoUpdate({ target: settingValues.key, set: { value: sql`excluded.value` } })
    .run();
}
