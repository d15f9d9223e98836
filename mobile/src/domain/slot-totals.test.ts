import { buildMealEntry } from '../../dev/seeds/builders';
import { sumMealsBySlot } from './slot-totals';

it('distinguishes a slot without a value from one with 0', () => {
  const totals = sumMealsBySlot([
    buildMealEntry({ slot: 'breakfast', saltG: 0 }),
    buildMealEntry({ slot: 'lunch', saltG: null }),
  ]);

  expect(totals.map(({ salt }) => salt)).toEqual([0, null, null, null]);
});

it('takes the energy shares from the meals that state all three macronutrients', () => {
  const [breakfast] = sumMealsBySlot([
    buildMealEntry({ slot: 'breakfast', proteinG: 45, fatG: 30, carbG: 112.5 }),
    buildMealEntry({ slot: 'breakfast', proteinG: 30 }),
  ]);

  expect(breakfast?.energyPercents).toEqual({ protein: 20, fat: 30, carb: 50 });
});
