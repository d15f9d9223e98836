import { buildMealEntry, buildWeightEntry } from '../../dev/seeds/builders';
import { createTestDatabase } from '../../test/test-database';
import { completeTask } from '../domain/batched-task';
import { readBackupRows } from './backup-tables';
import { validateBackupContents } from './backup-validation';

async function buildContents(tableOverrides = {}) {
  const tables = readBackupRows(await createTestDatabase({ meals: [buildMealEntry()] }));
  return { createdAt: 0, installationToken: null, tables: { ...tables, ...tableOverrides } };
}

it('accepts the rows of a database', async () => {
  const contents = await buildContents();

  expect(completeTask(validateBackupContents(contents))).toEqual(contents);
});

it.each([
  ['no profile', { profiles: [] }],
  ['no goals', { goalHistory: [] }],
  ['a missing table', { mealEntries: undefined }],
  ['an unknown table', { recipes: [] }],
  ['a missing column', { mealEntries: [buildMealEntry({ saltG: undefined })] }],
  ['a number as text', { mealEntries: [{ ...buildMealEntry(), kcal: '650' }] }],
  ['an unknown slot', { mealEntries: [{ ...buildMealEntry(), slot: 'brunch' }] }],
  ['February 30', { excludedDays: [{ localDate: '2027-02-30' }] }],
  ['an invalid setting', { settingValues: [{ key: 'appearance', value: 'sepia' }] }],
  ['a repeated primary key', { mealEntries: [buildMealEntry({ id: 'a' }), buildMealEntry({ id: 'a' })] }],
  [
    'a repeated health sample',
    { weightEntries: [buildWeightEntry({ healthSampleId: 'a' }), buildWeightEntry({ healthSampleId: 'a' })] },
  ],
  [
    'a message without its thread',
    {
      askMessages: [
        { id: 'a', threadId: 'b', sortIndex: 0, role: 'user', text: 'Hi', sources: [], createdAt: 0 },
      ],
    },
  ],
])('rejects %s', async (_, tableOverrides) => {
  const contents = await buildContents(tableOverrides);

  expect(completeTask(validateBackupContents(contents))).toBeNull();
});
