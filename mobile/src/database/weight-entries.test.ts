import { buildWeightEntry, NOW, TODAY } from '../../dev/seeds/builders';
import { createTestDatabase } from '../../test/test-database';
import type { WeightEntry } from '../domain/entries';
import { buildEntryTime } from '../domain/entry-time';
import { getSingleDayRange } from '../domain/local-date';
import { getDailySummary } from './daily-summaries';
import { deleteEntries } from './entries';
import { bodyFatSamples } from './schema';
import { listWeightEntries } from './weight-entries';

/** Adds a body fat sample of 21.3% at 07:05 today. */
async function createDatabaseWithSample(weights: WeightEntry[]) {
  const database = await createTestDatabase({ weights });
  const time = buildEntryTime(new Date(`${TODAY}T07:05`));
  database
    .insert(bodyFatSamples)
    .values({ healthSampleId: 'fat-1', ...time, bodyFatPercent: 21.3 })
    .run();
  return database;
}

it('joins a body fat sample to the nearest weight of its day', async () => {
  const database = await createDatabaseWithSample(
    ['05:00', '07:30', '13:00'].map((time) => buildWeightEntry({ time })),
  );

  const weights = listWeightEntries(database, getSingleDayRange(TODAY));

  expect(weights.map(({ bodyFatPercent }) => bodyFatPercent)).toEqual([null, 21.3, null]);
});

it('keeps the body fat that was typed with a weight', async () => {
  const database = await createDatabaseWithSample([buildWeightEntry({ bodyFatPercent: 19 })]);

  expect(listWeightEntries(database, getSingleDayRange(TODAY))).toMatchObject([{ bodyFatPercent: 19 }]);
});

it('joins no sample to a weight of another day', async () => {
  const database = await createDatabaseWithSample([
    buildWeightEntry({ localDate: '2027-01-13', time: '23:59' }),
  ]);

  const weights = listWeightEntries(database, { startDate: '2027-01-13', endDate: TODAY });

  expect(weights).toMatchObject([{ bodyFatPercent: null }]);
});

it('summarizes a body fat sample on a day without a weight', async () => {
  const database = await createDatabaseWithSample([]);

  expect(getDailySummary(database, TODAY, NOW)).toMatchObject({ weightKg: null, bodyFatPercent: 21.3 });
});

it('deletes the joined sample with its weight', async () => {
  const database = await createDatabaseWithSample([buildWeightEntry({ id: 'weight-1' })]);

  deleteEntries(database, [{ kind: 'weight', id: 'weight-1' }]);

  expect(getDailySummary(database, TODAY, NOW).bodyFatPercent).toBeNull();
});
