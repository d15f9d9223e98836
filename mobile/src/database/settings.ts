import { sql } from 'drizzle-orm';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { Database } from './database';
import { settingValues } from './schema';

export function getSettings(database: Database): Settings {
  const rows = database.select().from(settingValues).all();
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
