import { buildWeightEntry, TODAY } from '../../dev/seeds/builders';
import { buildHealthSample, createHealthTestContext } from '../../test/health-test-context';
import type { Database } from '../database/database';
import { deleteEntries, listEntries, saveEntries } from '../database/entries';
import { healthSyncStates, weightEntries } from '../database/schema';
import { syncHealthData } from './sync-health-data';

function listWeights(database: Database) {
  return listEntries(database, { startDate: '2020-01-01', endDate: '2030-01-01' });
}

function editWeights(database: Database, weightKg: number) {
  saveEntries(
    database,
    listWeights(database).map((entry) => ({ ...entry, weightKg })),
  );
}

/** A weighing of 68.4 kg and 21.3% at 07:00 today has been synced. */
async function createSyncedContext() {
  const context = await createHealthTestContext();
  context.healthStore.setRecords({
    weight: [buildHealthSample()],
    bodyFat: [buildHealthSample({ id: 'fat-1', value: 21.3 })],
  });
  await syncHealthData(context);
  return context;
}

it('stores a sample once however often it is synced', async () => {
  const context = await createSyncedContext();

  await syncHealthData(context);

  expect(listWeights(context.database)).toMatchObject([
    { weightKg: 68.4, bodyFatPercent: 21.3, source: 'health' },
  ]);
});

it('applies a correction without moving a weight that was stored in another time zone', async () => {
  const context = await createSyncedContext();
  context.database.update(weightEntries).set({ localDate: '2027-01-13', utcOffsetMinutes: 60 }).run();
  context.healthStore.setRecords({ weight: [buildHealthSample({ value: 68.1 })] });

  await syncHealthData(context);

  expect(listWeights(context.database)).toMatchObject([
    { weightKg: 68.1, localDate: '2027-01-13', utcOffsetMinutes: 60 },
  ]);
});

it('removes a weight that was deleted in the health store', async () => {
  const context = await createSyncedContext();
  context.healthStore.setRecords({ weight: [] });

  await syncHealthData(context);

  expect(listWeights(context.database)).toEqual([]);
});

it('replaces a weight that its source app rewrote under a new ID', async () => {
  const context = await createSyncedContext();
  context.healthStore.setRecords({ weight: [buildHealthSample({ id: 'rewritten' })] });

  await syncHealthData(context);

  expect(listWeights(context.database)).toMatchObject([{ healthSampleId: 'rewritten' }]);
});

it('keeps a weight that has moved out of the synced range', async () => {
  const context = await createSyncedContext();
  context.clock.setNow(new Date('2027-01-21T09:00'));

  await syncHealthData(context);
  await syncHealthData(context);

  expect(listWeights(context.database)).toMatchObject([{ weightKg: 68.4 }]);
});

it('keeps a weight after iOS hides a revoked permission', async () => {
  const context = await createSyncedContext();
  context.healthStore.setPlatform('healthKit');
  context.healthStore.denyMetrics(['weight']);

  await syncHealthData(context);

  expect(listWeights(context.database)).toMatchObject([{ weightKg: 68.4 }]);
});

it('does not bring back a weight that was deleted in the app', async () => {
  const context = await createSyncedContext();
  deleteEntries(context.database, listWeights(context.database));

  await syncHealthData(context);

  expect(listWeights(context.database)).toEqual([]);
});

it.each([
  ['still has', [buildHealthSample()]],
  ['no longer has', []],
])('keeps an edit made in the app when the health store %s the sample', async (_, samples) => {
  const context = await createSyncedContext();
  editWeights(context.database, 67.9);
  context.healthStore.setRecords({ weight: samples });

  await syncHealthData(context);

  expect(listWeights(context.database)).toMatchObject([{ weightKg: 67.9, bodyFatPercent: 21.3 }]);
});

it.each([{ value: 4.2 }, { value: 684 }, { value: NaN }, { dateTime: `${TODAY}T22:00` }])(
  'ignores the weight sample %o',
  async (overrides) => {
    const context = await createHealthTestContext();
    context.healthStore.setRecords({ weight: [buildHealthSample(overrides)] });

    await syncHealthData(context);

    expect(listWeights(context.database)).toEqual([]);
  },
);

it('does not duplicate a weight that was imported from a file', async () => {
  const weights = [buildWeightEntry({ time: '07:00', weightKg: 68.4, source: 'import' })];
  const context = await createHealthTestContext({ weights });
  context.healthStore.setRecords({
    weight: [buildHealthSample({ dateTime: `${TODAY}T07:00:41`, value: 68.42 })],
  });

  await syncHealthData(context);

  expect(listWeights(context.database)).toMatchObject([{ source: 'import' }]);
});

describe('after a restore on a new phone', () => {
  const RENAMED_SAMPLES = [buildHealthSample({ id: 'new-phone-1' })];

  async function syncOnNewPhone(
    context: Awaited<ReturnType<typeof createSyncedContext>>,
    samples: typeof RENAMED_SAMPLES,
  ) {
    context.database.delete(healthSyncStates).run();
    context.healthStore.setRecords({ weight: samples, bodyFat: [] });
    await syncHealthData(context);
    await syncHealthData(context);
  }

  it.each([
    ['no history', []],
    ['the sample under another ID', RENAMED_SAMPLES],
    ['the sample under the same ID', [buildHealthSample()]],
  ])('keeps one copy of a weight when the health store has %s', async (_, samples) => {
    const context = await createSyncedContext();

    await syncOnNewPhone(context, samples);

    expect(listWeights(context.database)).toMatchObject([{ weightKg: 68.4, bodyFatPercent: 21.3 }]);
  });

  it('recognizes an edited weight under another ID', async () => {
    const context = await createSyncedContext();
    editWeights(context.database, 67.9);

    await syncOnNewPhone(context, RENAMED_SAMPLES);

    expect(listWeights(context.database)).toMatchObject([{ weightKg: 67.9 }]);
  });

  it('recognizes a deleted weight under another ID', async () => {
    const context = await createSyncedContext();
    deleteEntries(context.database, listWeights(context.database));

    await syncOnNewPhone(context, RENAMED_SAMPLES);

    expect(listWeights(context.database)).toEqual([]);
  });
});
