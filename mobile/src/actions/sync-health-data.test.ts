import { buildHealthDay, NOW, TODAY } from '../../dev/seeds/builders';
import { createHealthTestContext } from '../../test/health-test-context';
import type { Database } from '../database/database';
import { listHealthDays } from '../database/health-days';
import { findHealthSyncState } from '../database/health-sync-states';
import { profiles } from '../database/schema';
import { syncHealthData } from './sync-health-data';

function listAllDays(database: Database) {
  return listHealthDays(database, { startDate: '2020-01-01', endDate: '2030-01-01' });
}

/** Today's active energy of 300 kcal has been synced. */
async function createSyncedContext() {
  const context = await createHealthTestContext();
  context.healthStore.setRecords({ activeEnergy: [{ localDate: TODAY, value: 300 }] });
  await syncHealthData(context);
  return context;
}

afterEach(() => jest.useRealTimers());

it('replaces a total of 300 with 320', async () => {
  const context = await createSyncedContext();
  context.healthStore.setRecords({ activeEnergy: [{ localDate: TODAY, value: 320.4 }] });

  await syncHealthData(context);

  expect(listAllDays(context.database)).toMatchObject([{ localDate: TODAY, activeKcal: 320 }]);
});

it('clears a total that was deleted in the health store', async () => {
  const context = await createSyncedContext();
  context.healthStore.setRecords({ activeEnergy: [] });

  await syncHealthData(context);

  expect(listAllDays(context.database)).toMatchObject([{ activeKcal: null }]);
});

it('keeps the stored total and the time of the last sync after a failed read', async () => {
  const context = await createSyncedContext();
  context.healthStore.failMetrics(['activeEnergy']);
  context.clock.setNow(new Date(`${TODAY}T18:00`));

  await syncHealthData(context);

  expect(listAllDays(context.database)).toMatchObject([{ activeKcal: 300 }]);
  expect(findHealthSyncState(context.database, 'activeEnergy')).toMatchObject({
    status: 'failed',
    lastSyncedAt: NOW.getTime(),
  });
});

it.each([
  ['healthConnect', 'denied'],
  ['healthKit', 'deniedOrEmpty'],
] as const)('keeps the stored total after access is revoked in %s', async (platform, status) => {
  const context = await createSyncedContext();
  context.healthStore.setPlatform(platform);
  context.healthStore.denyMetrics(['activeEnergy']);

  await syncHealthData(context);

  expect(listAllDays(context.database)).toMatchObject([{ activeKcal: 300 }]);
  expect(findHealthSyncState(context.database, 'activeEnergy')).toMatchObject({ status });
});

it('keeps syncedAt at the last read of resting energy while other metrics sync', async () => {
  const context = await createSyncedContext();
  context.healthStore.setRecords({ restingEnergy: [{ localDate: TODAY, value: 1010 }] });
  context.clock.setNow(new Date(`${TODAY}T16:00`));
  await syncHealthData(context);
  context.healthStore.failMetrics(['restingEnergy']);
  context.clock.setNow(new Date(`${TODAY}T21:00`));

  await syncHealthData(context);

  expect(listAllDays(context.database)).toMatchObject([{ syncedAt: new Date(`${TODAY}T16:00`).getTime() }]);
});

it('syncs the other metrics when one fails', async () => {
  const context = await createHealthTestContext();
  context.healthStore.setRecords({ steps: [{ localDate: TODAY, value: 7214 }] });
  context.healthStore.failMetrics(['activeEnergy']);

  await syncHealthData(context);

  expect(listAllDays(context.database)).toMatchObject([{ stepCount: 7214 }]);
});

it('fails a read that has not returned after a minute', async () => {
  const context = await createHealthTestContext();
  context.healthStore.suspendReads();
  jest.useFakeTimers();

  await Promise.all([syncHealthData(context), jest.advanceTimersByTimeAsync(60_000)]);

  expect(findHealthSyncState(context.database, 'steps')).toMatchObject({ status: 'failed' });
});

it('does not read a metric that is switched off', async () => {
  const context = await createHealthTestContext({ settings: { isWaterEnabled: false } });
  context.healthStore.setRecords({ water: [{ localDate: TODAY, value: 1200 }] });

  await syncHealthData(context);

  expect(listAllDays(context.database)).toEqual([]);
});

it.each([
  ['healthKit', ['2026-01-15', '2026-12-15', '2026-12-16']],
  ['healthConnect', ['2026-12-16']],
] as const)('reads as much of the first year as %s allows', async (platform, expectedDates) => {
  const context = await createHealthTestContext();
  const dates = ['2026-01-14', '2026-01-15', '2026-12-15', '2026-12-16'];
  context.healthStore.setPlatform(platform);
  context.healthStore.setRecords({ steps: dates.map((localDate) => ({ localDate, value: 8000 })) });

  await syncHealthData(context);

  expect(listAllDays(context.database).map(({ localDate }) => localDate)).toEqual(expectedDates);
});

it('fills the gap after an absence of three months', async () => {
  const context = await createSyncedContext();
  context.clock.setNow(new Date('2027-04-14T09:00'));
  context.healthStore.setRecords({ steps: [{ localDate: '2027-01-20', value: 9000 }] });

  await syncHealthData(context);

  expect(listAllDays(context.database).at(-1)).toMatchObject({ localDate: '2027-01-20', stepCount: 9000 });
});

it('reads the recent days and keeps the older ones when a new grant has shortened the history', async () => {
  const context = await createSyncedContext();
  context.clock.setNow(new Date('2027-04-14T09:00'));
  context.healthStore.resetPermissions();
  await context.healthStore.requestPermissions(['activeEnergy']);
  context.healthStore.setRecords({ activeEnergy: [{ localDate: '2027-04-01', value: 450 }] });

  await syncHealthData(context);

  expect(listAllDays(context.database)).toMatchObject([{ activeKcal: 300 }, { activeKcal: 450 }]);
});

it('counts the whole night that ends on the first day of the range', async () => {
  const context = await createSyncedContext();
  const night = {
    startAt: new Date('2027-01-07T23:00').getTime(),
    endAt: new Date('2027-01-08T07:00').getTime(),
  };
  context.healthStore.setRecords({ sleep: [night] });

  await syncHealthData(context);

  expect(listAllDays(context.database)[0]).toMatchObject({ localDate: '2027-01-08', sleepMinutes: 480 });
});

it('keeps restored totals that the health store of a new phone lacks', async () => {
  const context = await createHealthTestContext({ healthDays: [buildHealthDay({ stepCount: 7214 })] });

  await syncHealthData(context);
  await syncHealthData(context);

  expect(listAllDays(context.database)).toMatchObject([{ stepCount: 7214 }]);
});

it('discards a read that returns after all data was deleted', async () => {
  const context = await createHealthTestContext();
  context.healthStore.setRecords({ steps: [{ localDate: TODAY, value: 7214 }] });

  const pendingSync = syncHealthData(context);
  context.database.delete(profiles).run();
  await pendingSync;

  expect(listAllDays(context.database)).toEqual([]);
});
