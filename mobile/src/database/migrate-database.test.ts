import { sql } from 'drizzle-orm';
import { createTestDatabase } from '../../test/test-database';
import migrations from './migrations/migrations';

// The migrator skips a migration whose timestamp is not later than that of the last one it applied.
it('has strictly increasing timestamps in the migration journal', () => {
  const timestamps = migrations.journal.entries.map((entry) => entry.when);

  expect(timestamps).toEqual([...new Set(timestamps)].sort((first, second) => first - second));
});

it('enables foreign keys', async () => {
  const database = await createTestDatabase();

  expect(database.all(sql`PRAGMA foreign_keys`)).toEqual([{ foreign_keys: 1 }]);
});
