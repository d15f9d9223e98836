import { buildHealthDay, buildMealEntry, buildWeightEntry, TODAY } from '../../dev/seeds/builders';
import type { SeedRecords } from '../../dev/seeds/seed-records';
import { createTestDatabase } from '../../test/test-database';
import { getTodayOverview } from './today-overview';

async function getOverviewAt(time: string, records: SeedRecords) {
  return getTodayOverview(await createTestDatabase(records), new Date(`${TODAY}T${time}`));
}

describe('with an intake goal of 2,000 kcal', () => {
  it('budgets 600, 700 and 700 kcal before breakfast', async () => {
    const { mealBudgets } = await getOverviewAt('07:00', {});

    expect(mealBudgets).toEqual([
      { slot: 'breakfast', kcal: 600 },
      { slot: 'lunch', kcal: 700 },
      { slot: 'dinner', kcal: 700 },
    ]);
  });

  it.each([
    [
      { slot: 'breakfast', kcal: 500 },
      { slot: 'lunch', kcal: 750 },
    ],
    [
      { slot: 'snack', kcal: 200 },
      { slot: 'breakfast', kcal: 540 },
    ],
    [
      { slot: 'breakfast', kcal: 2300 },
      { slot: 'lunch', kcal: 0 },
    ],
  ] as const)('after %j the next meal is %j', async (meal, expectedBudget) => {
    const { mealBudgets } = await getOverviewAt('08:00', {
      meals: [buildMealEntry({ time: '07:30', ...meal })],
    });

    expect(mealBudgets[0]).toEqual(expectedBudget);
  });
});

describe('the exercise guide', () => {
  const healthDays = [buildHealthDay({ restingKcal: 800, activeKcal: 508 })];

  it('is the expenditure goal minus a full day of resting energy and the active energy so far', async () => {
    expect((await getOverviewAt('12:00', { healthDays })).exerciseGuide).toEqual({
      kcal: 231,
      walkingMinutes: 60,
    });
  });

  it('does not grow when the intake exceeds its goal', async () => {
    expect(
      (await getOverviewAt('12:00', { healthDays, meals: [buildMealEntry({ kcal: 4000 })] })).exerciseGuide
        .kcal,
    ).toBe(231);
  });

  it('is never negative', async () => {
    expect(
      (await getOverviewAt('12:00', { healthDays: [buildHealthDay({ activeKcal: 2000 })] })).exerciseGuide
        .kcal,
    ).toBe(0);
  });
});

it("shows the day's latest weight", async () => {
  const weights = [
    buildWeightEntry({ time: '07:00', weightKg: 70.2 }),
    buildWeightEntry({ time: '11:00', weightKg: 71 }),
  ];

  expect((await getOverviewAt('12:00', { weights })).latestWeight?.weightKg).toBe(71);
});
