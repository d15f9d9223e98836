import { readUsdaFoods } from './usda-foods';

const foods = readUsdaFoods();

it('reads all 8,789 foods', () => {
  expect(foods.size).toBe(8789);
});

it('reads the nutrients, with 142 mg of sodium as 0.36 g of salt', () => {
  expect(foods.get('01123')).toMatchObject({
    name: 'Egg, whole, raw, fresh',
    nutritionPer100G: { kcal: 143, proteinG: 12.56, fatG: 9.51, carbG: 0.72, saltG: 0.36 },
  });
});

it('reads the household portions', () => {
  expect(foods.get('09523')?.portions).toEqual([
    { label: '1 tbsp', amountG: 15 },
    { label: '1 tsp', amountG: 5.2 },
  ]);
});

it('reads missing sodium as unknown salt', () => {
  expect(foods.get('09138')?.nutritionPer100G.saltG).toBeNull();
});

it('produces ASCII only, which Hermes stores at one byte a character', () => {
  expect(JSON.stringify([...foods.values()]).match(/\P{ASCII}/gu)).toBeNull();
});
