import { buildHealthDay, buildMealEntry, buildWeightEntry, NOW, TODAY } from '../../dev/seeds/builders';
import type { SeedRecords } from '../../dev/seeds/seed-records';
import { createTestDatabase } from '../../test/test-database';
import { listDailySummaries } from '../database/daily-summaries';
import { listDates } from './local-date';
import { calculateStatistics, METRIC_SELECTORS, type Metric } from './metrics';

async function calculateJanuaryStatistics(metric: Metric, records: SeedRecords) {
  const summaries = listDailySummaries(
    await createTestDatabase(records),
    { startDate: '2027-01-01', endDate: '2027-01-31' },
    NOW,
  );
  return calculateStatistics(summaries, METRIC_SELECTORS[metric]);
}

it('leaves days without meals out of the balance', async () => {
  const loggedDates = listDates({ startDate: '2027-01-04', endDate: '2027-01-08' });
  const weekDates = listDates({ startDate: '2027-01-04', endDate: '2027-01-10' });

  const statistics = await calculateJanuaryStatistics('balance', {
    meals: loggedDates.map((localDate) => buildMealEntry({ localDate, kcal: 2000 })),
    healthDays: weekDates.map((localDate) =>
      buildHealthDay({ localDate, restingKcal: 1500, activeKcal: 500 }),
    ),
  });

  expect(statistics).toMatchObject({ total: 0, dayCount: 5 });
});

it('leaves today out when a completed day has a value', async () => {
  const meals = [
    buildMealEntry({ localDate: '2027-01-13', kcal: 2000 }),
    buildMealEntry({ localDate: TODAY, kcal: 400 }),
  ];

  expect(await calculateJanuaryStatistics('intake', { meals })).toMatchObject({
    average: 2000,
    isTodayOnly: false,
  });
});

it('reports today when it is the only logged day', async () => {
  expect(
    await calculateJanuaryStatistics('intake', { meals: [buildMealEntry({ kcal: 400 })] }),
  ).toMatchObject({ total: 400, isTodayOnly: true });
});

it('averages body fat of 20, none and 22 to 21', async () => {
  const weights = [
    buildWeightEntry({ localDate: '2027-01-04', bodyFatPercent: 20 }),
    buildWeightEntry({ localDate: '2027-01-05', bodyFatPercent: null }),
    buildWeightEntry({ localDate: '2027-01-06', bodyFatPercent: 22 }),
  ];

  expect(await calculateJanuaryStatistics('bodyFat', { weights })).toMatchObject({ average: 21 });
});

it('averages salt of 6, 0 and 6 to 4', async () => {
  const meals = [
    buildMealEntry({ localDate: '2027-01-04', saltG: 6 }),
    buildMealEntry({ localDate: '2027-01-05', saltG: 0 }),
    buildMealEntry({ localDate: '2027-01-06', saltG: 6 }),
  ];

  expect(await calculateJanuaryStatistics('salt', { meals })).toMatchObject({ average: 4 });
});

it('has no expenditure statistics from estimates alone', async () => {
  expect(await calculateJanuaryStatistics('expenditure', {})).toBeNull();
});
