import { reportSummarySchema } from '@calorie-balance/contracts/summaries';
import { buildGoals, buildHealthDay, buildMealEntry, buildWeightEntry, NOW } from '../../dev/seeds/builders';
import { generateDemoHistory } from '../../dev/seeds/demo-history';
import type { SeedRecords } from '../../dev/seeds/seed-records';
import { createTestDatabase } from '../../test/test-database';
import { getPeriod } from '../domain/period';
import { getRecentSummary, getReportSummary } from './ai-summaries';

const localDate = '2027-01-13';

async function listRecentDays(records: SeedRecords) {
  return getRecentSummary(await createTestDatabase(records), NOW).days;
}

it('holds a day’s totals and no food name', async () => {
  const days = await listRecentDays({
    meals: [
      buildMealEntry({
        localDate,
        name: 'Beef bowl',
        kcal: 1850,
        proteinG: 80,
        fatG: 60,
        carbG: 240,
        saltG: 7.25,
      }),
    ],
    healthDays: [
      buildHealthDay({ localDate, activeKcal: 420, restingKcal: 1500, stepCount: 8200, sleepMinutes: 400 }),
    ],
  });

  expect(days).toStrictEqual([
    {
      date: localDate,
      intakeKcal: 1850,
      activeKcal: 420,
      restingKcal: 1500,
      balanceKcal: -70,
      proteinG: 80,
      fatG: 60,
      carbG: 240,
      saltG: 7.3,
      stepCount: 8200,
      sleepMinutes: 400,
    },
  ]);
});

it('omits intake and balance on a day without meals', async () => {
  const days = await listRecentDays({ weights: [buildWeightEntry({ localDate, weightKg: 68.4 })] });

  expect(days).toStrictEqual([{ date: localDate, weightKg: 68.4 }]);
});

it('omits a nutrient that covers less than 80% of the day’s calories', async () => {
  const [day] = await listRecentDays({
    meals: [
      buildMealEntry({ localDate, kcal: 700, saltG: 2 }),
      buildMealEntry({ localDate, kcal: 300, saltG: null }),
    ],
  });

  expect(day).not.toHaveProperty('saltG');
});

it('omits stored steps while their switch is off', async () => {
  const days = await listRecentDays({
    settings: { isStepsEnabled: false },
    healthDays: [buildHealthDay({ localDate, stepCount: 8200, sleepMinutes: 400 })],
  });

  expect(days).toStrictEqual([{ date: localDate, sleepMinutes: 400 }]);
});

it('marks today as partial and an estimated resting energy as estimated', async () => {
  const days = await listRecentDays({ meals: [buildMealEntry()] });

  expect(days).toMatchObject([{ date: '2027-01-14', isPartial: true, isRestingEstimated: true }]);
});

it('covers the 28 days that end today', async () => {
  const days = await listRecentDays({
    meals: [buildMealEntry({ localDate: '2026-12-17' }), buildMealEntry({ localDate: '2026-12-18' })],
  });

  expect(days).toMatchObject([{ date: '2026-12-18' }]);
});

it('gives a past report the goals of its own period', async () => {
  const database = await createTestDatabase({
    goals: [
      buildGoals({ effectiveDate: '2026-12-01', intakeKcal: 2000 }),
      buildGoals({ effectiveDate: '2027-01-11', intakeKcal: 1800 }),
    ],
  });

  expect(getReportSummary(database, getPeriod('week', '2027-01-04'), NOW).goals.intakeKcal).toBe(2000);
});

it('builds a 31-day report that the contract accepts', async () => {
  const database = await createTestDatabase(generateDemoHistory('en'));

  const report = getReportSummary(database, getPeriod('month', '2026-12-01'), NOW);

  expect(reportSummarySchema.validate(report, { convert: false }).error).toBeUndefined();
});
