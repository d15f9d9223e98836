import { readFileSync } from 'node:fs';
import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';
import { NOW } from '../dev/seeds/builders';
import { readBackupRows } from '../src/database/backup-tables';
import { getDailySummary } from '../src/database/daily-summaries';
import { migrateDatabase } from '../src/database/migrate-database';
import { getSettings } from '../src/database/settings';
import { buildBackupDependencies, restoreBackupText } from './backup-dependencies';
import { createTestDatabase } from './test-database';

// Users hold files like these. If a test here fails, add a migration; never regenerate a fixture.

async function restoreBackupFixture() {
  const database = await createTestDatabase();
  const text = readFileSync(`${__dirname}/fixtures/backup-v1.json`, 'utf8');
  await restoreBackupText(buildBackupDependencies(database), text, 'fixture-password');
  return database;
}

async function openDatabaseFixture() {
  const sqlJs = await initSqlJs();
  const database = drizzle(new sqlJs.Database(readFileSync(`${__dirname}/fixtures/database-v1.sqlite`)));
  await migrateDatabase(database);
  return database;
}

describe.each([
  ['backup-v1.json', restoreBackupFixture],
  ['database-v1.sqlite', openDatabaseFixture],
])('%s', (_, loadFixture) => {
  it('gives the daily totals that version 1 showed', async () => {
    const database = await loadFixture();

    expect(getDailySummary(database, '2027-01-13', NOW)).toMatchObject({
      intakeKcal: 743,
      expenditureKcal: 2250,
      weightKg: 71.4,
      bodyFatPercent: 21.3,
      stepCount: 8200,
      goals: { intakeKcal: 1900 },
    });
  });

  it('keeps the settings', async () => {
    const database = await loadFixture();

    expect(getSettings(database)).toMatchObject({ appearance: 'dark', language: 'ja' });
  });

  it('keeps the rows that no daily total uses', async () => {
    const database = await loadFixture();

    expect(readBackupRows(database)).toMatchObject({
      detachedHealthSamples: [{ healthSampleId: 'sample-3' }],
      excludedDays: [{ localDate: '2027-01-11' }],
      savedMeals: [{ name: 'Granola', isFavorite: true }],
      savedExercises: [{ name: 'Jogging' }],
      cardConfigs: [{ cardId: 'weight', overlay: 'rangeAverage' }],
      askThreads: [{ attachedReport: { periodSize: 'day' } }],
      askMessages: [{ role: 'user' }, { sources: [{ title: 'Example' }] }],
    });
  });
});
