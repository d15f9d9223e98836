import { createFakeClock } from '../../dev/fakes/fake-clock';
import { createFakeDevice } from '../../dev/fakes/fake-device';
import { buildMealEntry, buildWeightEntry, NOW } from '../../dev/seeds/builders';
import { createTestDatabase } from '../../test/test-database';
import { buildImportWrite } from '../database/import-write';
import { updateSettings } from '../database/settings';
import { parseImportFile } from '../domain/csv-import';
import { previewImport } from './preview-import';

const clock = createFakeClock(NOW);
const NO_ENTRIES = { meals: [], exercises: [], weights: [] };
const DIARY_TEXT = [
  'Date,Time,Meal,Food,Calories,Exercise,Minutes,Calories burned,Weight (kg)',
  '2027-01-10,,Breakfast,Egg,80,,,,',
  '2027-01-10,,Breakfast,Egg,80,,,,',
  '2027-01-10,18:00,Dinner,Stew,600,Run,30,250,70.2',
].join('\n');

async function createImportedDatabase() {
  const database = await createTestDatabase();
  buildImportWrite(parseImportFile(DIARY_TEXT, { now: NOW }), createFakeDevice().generateId).applyChange(
    database,
  );
  return database;
}

it('keeps both of two identical rows', async () => {
  const database = await createTestDatabase();
  const text = 'Date,Time,Food,Calories\n2027-01-10,08:00,Egg,80\n2027-01-10,08:00,Egg,80';

  const preview = await previewImport({ database, clock }, text, {});

  expect(preview).toMatchObject({ newEntries: { meals: [{ name: 'Egg' }, { name: 'Egg' }] } });
});

it('adds nothing when a file is imported again', async () => {
  const database = await createImportedDatabase();

  const preview = await previewImport({ database, clock }, DIARY_TEXT, {});

  expect(preview).toMatchObject({ newEntries: NO_ENTRIES, duplicateCount: 5 });
});

it('adds nothing when a file is imported again after the meal times changed', async () => {
  const database = await createImportedDatabase();
  updateSettings(database, { mealTimes: { breakfast: 300, lunch: 700, dinner: 1000 } });

  const preview = await previewImport({ database, clock }, DIARY_TEXT, {});

  expect(preview).toMatchObject({ newEntries: NO_ENTRIES });
});

it.each([
  ['a UTC timestamp', '2027-01-10T03:00Z'],
  ['a clock time', '2027-01-09 22:00'],
])('adds nothing for %s that was imported in another time zone', async (_, dateText) => {
  const storedWeight = buildWeightEntry({
    occurredAt: Date.parse('2027-01-09T22:00-05:00'),
    utcOffsetMinutes: -300,
    localDate: '2027-01-09',
    weightKg: 70,
  });
  const database = await createTestDatabase({ weights: [storedWeight] });

  const preview = await previewImport({ database, clock }, `Date,Weight (kg)\n${dateText},70`, {});

  expect(preview).toMatchObject({ newEntries: NO_ENTRIES, duplicateCount: 1 });
});

it('adds the second of two equal rows when one is stored', async () => {
  const database = await createTestDatabase({
    meals: [buildMealEntry({ localDate: '2027-01-10', name: 'Egg', kcal: 80 })],
  });

  const preview = await previewImport({ database, clock }, DIARY_TEXT, {});

  expect(preview).toMatchObject({
    newEntries: { meals: [{ name: 'Egg' }, { name: 'Stew' }] },
    duplicateCount: 1,
  });
});

it('adds a meal that is stored at another time of the day', async () => {
  const storedMeal = buildMealEntry({ localDate: '2027-01-10', time: '12:00', name: 'Stew', kcal: 600 });
  const database = await createTestDatabase({ meals: [storedMeal] });

  const preview = await previewImport({ database, clock }, DIARY_TEXT, {});

  expect(preview).toMatchObject({ duplicateCount: 0 });
});

it('does not add a weight that the health store has already supplied', async () => {
  const storedWeight = buildWeightEntry({
    localDate: '2027-01-10',
    time: '18:00:41',
    weightKg: 70.1999969,
    source: 'health',
  });
  const database = await createTestDatabase({ weights: [storedWeight] });

  const preview = await previewImport({ database, clock }, DIARY_TEXT, {});

  expect(preview).toMatchObject({ newEntries: { weights: [] } });
});
