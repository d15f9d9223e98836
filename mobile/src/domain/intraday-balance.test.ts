import { buildExerciseEntry, buildHealthDay, buildMealEntry, NOW } from '../../dev/seeds/builders';
import type { SeedRecords } from '../../dev/seeds/seed-records';
import { createTestDatabase } from '../../test/test-database';
import { getDailySummary } from '../database/daily-summaries';
import { listEntries } from '../database/entries';
import { listBalanceSteps } from './intraday-balance';
import { getSingleDayRange, MINUTES_PER_DAY } from './local-date';

const localDate = '2027-01-13';

/** The day's expenditure from the health store is 2,400 kcal, or 100 kcal an hour. */
async function listSteps(records: SeedRecords, endMinuteOfDay = MINUTES_PER_DAY) {
  const healthDays = [buildHealthDay({ localDate, restingKcal: 1800, activeKcal: 600 })];
  const database = await createTestDatabase({ ...records, healthDays });
  const entries = listEntries(database, getSingleDayRange(localDate));
  return listBalanceSteps(getDailySummary(database, localDate, NOW), entries, endMinuteOfDay);
}

it('rises at a meal and ends at the balance of the day', async () => {
  const steps = await listSteps({ meals: [buildMealEntry({ localDate, time: '12:00', kcal: 650 })] });

  expect(steps).toMatchObject([
    { minuteOfDay: 720, balanceBeforeKcal: -1200, balanceAfterKcal: -550 },
    { minuteOfDay: 1440, balanceAfterKcal: -1750 },
  ]);
});

it('falls at an exercise that the health store did not record', async () => {
  const [step] = await listSteps({
    exercises: [buildExerciseEntry({ localDate, time: '06:00', kcal: 400, isUntracked: true })],
  });

  expect(step).toMatchObject({ balanceBeforeKcal: -600, balanceAfterKcal: -1000 });
});

it('has no step for an exercise that the health total contains', async () => {
  const steps = await listSteps({ exercises: [buildExerciseEntry({ localDate })] });

  expect(steps).toMatchObject([{ minuteOfDay: 1440, balanceAfterKcal: -2400 }]);
});

it('moves an entry after endMinuteOfDay to that minute', async () => {
  const steps = await listSteps({ meals: [buildMealEntry({ localDate, time: '12:00', kcal: 650 })] }, 0);

  expect(steps).toMatchObject([{ minuteOfDay: 0, balanceAfterKcal: -1750 }]);
});
