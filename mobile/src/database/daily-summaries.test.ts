import {
  buildExerciseEntry,
  buildHealthDay,
  buildMealEntry,
  buildWeightEntry,
  TODAY,
} from '../../dev/seeds/builders';
import type { SeedRecords } from '../../dev/seeds/seed-records';
import { createTestDatabase } from '../../test/test-database';
import { getDailySummary, listDailySummaries } from './daily-summaries';
import { setDayExcluded } from './excluded-days';

const NOON = new Date(`${TODAY}T12:00`);
const localDate = '2027-01-13';

async function summarizeRecords(records: SeedRecords, summaryDate = localDate) {
  return getDailySummary(await createTestDatabase(records), summaryDate, NOON);
}

describe('resting energy', () => {
  it.each([
    ['the health value', { restingKcal: 1600 }, { kcal: 1600, source: 'health' }],
    [
      'the basal rate with health active energy',
      { activeKcal: 300 },
      { kcal: 1522, source: 'basalEstimate' },
    ],
    [
      '1.4 times the basal rate without health active energy',
      {},
      { kcal: 2130, source: 'dailyLifeEstimate' },
    ],
    [
      'an estimate below 60% of the basal rate',
      { restingKcal: 900, activeKcal: 50 },
      { kcal: 1522, source: 'basalEstimate' },
    ],
  ])('of a completed day is %s', async (_case, health, expectedResting) => {
    const summary = await summarizeRecords({ healthDays: [buildHealthDay({ localDate, ...health })] });

    expect(summary.resting).toMatchObject(expectedResting);
  });

  it.each([
    ['18:00', 1200, { kcal: 1522, source: 'basalEstimate' }],
    ['23:50', 1690, { kcal: 1690, source: 'health' }],
  ])(
    'of a completed day that was last read at %s as %i is %j',
    async (time, restingKcal, expectedResting) => {
      const syncedAt = new Date(`${localDate}T${time}`).getTime();

      const summary = await summarizeRecords({
        healthDays: [buildHealthDay({ localDate, restingKcal, activeKcal: 300, syncedAt })],
      });

      expect(summary.resting).toMatchObject(expectedResting);
    },
  );

  it('is prorated to the current time today', async () => {
    expect((await summarizeRecords({}, TODAY)).resting.kcal).toBe(1065);
  });

  it('accepts a low health value today', async () => {
    expect(
      (await summarizeRecords({ healthDays: [buildHealthDay({ restingKcal: 300 })] }, TODAY)).resting.kcal,
    ).toBe(300);
  });

  it('estimates the rest of today from the time of the last sync', async () => {
    const syncedAt = new Date(`${TODAY}T06:00`).getTime();

    const summary = await summarizeRecords(
      { healthDays: [buildHealthDay({ restingKcal: 380, syncedAt })] },
      TODAY,
    );

    expect(summary.resting).toMatchObject({ kcal: 380, remainingKcal: 1141 });
  });

  it('uses the basal rate today if yesterday had health active energy', async () => {
    const summary = await summarizeRecords(
      { healthDays: [buildHealthDay({ localDate, activeKcal: 300 })] },
      TODAY,
    );

    expect(summary.resting.kcal).toBe(761);
  });
});

describe('reference weight', () => {
  const earlierWeight = buildWeightEntry({ localDate: '2026-03-01', weightKg: 80 });
  const laterWeight = buildWeightEntry({ localDate: TODAY, time: '07:00', weightKg: 75 });

  it.each([
    ['the latest on or before the day', [earlierWeight, laterWeight], 80],
    ['else the earliest after it', [laterWeight], 75],
    ['else the target weight', [], 70],
  ])('is %s', async (_case, weights, expectedKg) => {
    expect((await summarizeRecords({ weights })).referenceWeightKg).toBe(expectedKg);
  });
});

it.each([
  [600, { kcal: 400, isUntracked: false }, 600],
  [40, { kcal: 500, isUntracked: true }, 540],
  [0, { kcal: 400, isUntracked: false }, 400],
  [null, { kcal: 400, isUntracked: false }, 400],
])(
  'health active energy of %s and exercise %j give %i active kcal',
  async (activeKcal, exercise, expectedKcal) => {
    const summary = await summarizeRecords({
      healthDays: [buildHealthDay({ localDate, activeKcal })],
      exercises: [buildExerciseEntry({ localDate, ...exercise })],
    });

    expect(summary.activeKcal).toBe(expectedKcal);
  },
);

it('calculates the balance as intake minus resting and active energy', async () => {
  const summary = await summarizeRecords({
    meals: [buildMealEntry({ localDate, kcal: 1850 })],
    healthDays: [buildHealthDay({ localDate, restingKcal: 1500, activeKcal: 420 })],
  });

  expect(summary.balanceKcal).toBe(-70);
});

it('counts a day with a 0 kcal meal as logged', async () => {
  expect((await summarizeRecords({ meals: [buildMealEntry({ localDate, kcal: 0 })] })).isLogged).toBe(true);
});

it('does not count an excluded day as logged', async () => {
  const database = await createTestDatabase({ meals: [buildMealEntry({ localDate })] });

  setDayExcluded(database, localDate, true);

  expect(getDailySummary(database, localDate, NOON).isLogged).toBe(false);
});

it('reports how many meals and kcal a nutrient total covers', async () => {
  const meals = [
    buildMealEntry({ localDate, kcal: 300, proteinG: 10 }),
    buildMealEntry({ localDate, kcal: 500, proteinG: 20 }),
    buildMealEntry({ localDate, kcal: 700, proteinG: null }),
  ];

  expect((await summarizeRecords({ meals })).meals.protein).toEqual({
    grams: 30,
    coveredMealCount: 2,
    coveredKcal: 800,
  });
});

it("takes a day's weight from its first reading", async () => {
  const weights = [
    buildWeightEntry({ localDate, time: '21:00', weightKg: 71 }),
    buildWeightEntry({ localDate, time: '07:00', weightKg: 70.2 }),
  ];

  expect((await summarizeRecords({ weights })).weightKg).toBe(70.2);
});

it('omits the days after today', async () => {
  const summaries = listDailySummaries(
    await createTestDatabase(),
    { startDate: localDate, endDate: '2027-01-31' },
    NOON,
  );

  expect(summaries.map((summary) => summary.localDate)).toEqual(['2027-01-13', '2027-01-14']);
});
