import { buildMealEntry, NOW, TODAY } from '../../dev/seeds/builders';
import { createTestDatabase } from '../../test/test-database';
import { listDailySummaries } from '../database/daily-summaries';
import type { MealEntry } from './entries';
import { calculateEnergyPercents, calculateNutrientCoverage } from './nutrient-coverage';
import { getPeriod } from './period';

async function summarizeMeals(mealOverrides: Partial<MealEntry>[]) {
  const meals = mealOverrides.map((overrides) => buildMealEntry({ localDate: '2027-01-12', ...overrides }));
  return listDailySummaries(await createTestDatabase({ meals }), getPeriod('week', '2027-01-12'), NOW);
}

describe('calculateNutrientCoverage', () => {
  it('counts 0 g as stated and null as missing', async () => {
    const summaries = await summarizeMeals([{ saltG: 2 }, { saltG: 0 }, { saltG: null }]);

    expect(calculateNutrientCoverage(summaries, 'salt')).toMatchObject({ coveredMealCount: 2, mealCount: 3 });
  });

  it("counts today's meals when no completed day states the nutrient", async () => {
    const summaries = await summarizeMeals([{}, { localDate: TODAY, saltG: 2 }, { localDate: TODAY }]);

    expect(calculateNutrientCoverage(summaries, 'salt')).toMatchObject({ coveredMealCount: 1, mealCount: 2 });
  });

  it.each([
    [799, 201, false],
    [800, 200, true],
  ])(
    'with %d kcal covered and %d uncovered sets isSufficient to %s',
    async (coveredKcal, uncoveredKcal, expected) => {
      const summaries = await summarizeMeals([{ kcal: coveredKcal, saltG: 2 }, { kcal: uncoveredKcal }]);

      expect(calculateNutrientCoverage(summaries, 'salt').isSufficient).toBe(expected);
    },
  );
});

describe('calculateEnergyPercents', () => {
  const COMPLETE_MEAL = { kcal: 900, proteinG: 45, fatG: 30, carbG: 112.5 };

  it('converts grams to shares of energy', async () => {
    expect(calculateEnergyPercents(await summarizeMeals([COMPLETE_MEAL]))).toEqual({
      protein: 20,
      fat: 30,
      carb: 50,
    });
  });

  it('does not inflate a nutrient that more meals state', async () => {
    const summaries = await summarizeMeals([COMPLETE_MEAL, { kcal: 900, proteinG: 45 }]);

    expect(calculateEnergyPercents(summaries)?.protein).toBe(20);
  });

  it('uses today when no completed day states a macronutrient', async () => {
    const summaries = await summarizeMeals([{}, { ...COMPLETE_MEAL, localDate: TODAY }]);

    expect(calculateEnergyPercents(summaries)?.protein).toBe(20);
  });

  it('returns null when no meal states fat', async () => {
    expect(calculateEnergyPercents(await summarizeMeals([{ proteinG: 20, carbG: 80 }]))).toBeNull();
  });
});
