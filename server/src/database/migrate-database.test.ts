import { expect, it, onTestFinished } from 'vitest';
import { createDatabase, dropDatabase } from '../../dev/local-database';
import { generateDatabaseName } from '../../test/test-database';
import { migrateDatabase } from './migrate-database';

it('lets four replicas migrate an empty database at once', async () => {
  const databaseName = generateDatabaseName();
  const databaseUrl = await createDatabase(databaseName);
  onTestFinished(() => dropDatabase(databaseName));

  const results = await Promise.allSettled(Array.from({ length: 4 }, () => migrateDatabase(databaseUrl)));

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled', 'fulfilled']);
});
