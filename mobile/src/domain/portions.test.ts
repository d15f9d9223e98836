import { isWithinMealLimits, multiplyFood, scaleFood, type SourcedFood } from './portions';

const SOUP: SourcedFood = {
  name: 'Soup',
  amountG: null,
  kcal: 90,
  proteinG: 3,
  fatG: null,
  carbG: 12,
  saltG: 1.3,
  source: 'saved',
};

it('scales a food with a mass to the given grams', () => {
  expect(scaleFood({ ...SOUP, amountG: 200 }, 300)).toMatchObject({
    name: 'Soup',
    amountG: 300,
    kcal: 135,
    saltG: 1.95,
  });
});

it('scales a food without a mass by servings, and records them in the name', () => {
  expect(scaleFood(SOUP, 1.5)).toMatchObject({ name: 'Soup ×1.5', amountG: null, kcal: 135 });
});

it.each([
  ['Soup ×1.5', 2, 'Soup ×3'],
  ['Soup ×2', 0.5, 'Soup'],
])('combines the multiplier of "%s" with %s servings', (name, servingCount, expectedName) => {
  expect(scaleFood({ ...SOUP, name }, servingCount).name).toBe(expectedName);
});

it('multiplies the mass of a food that has one', () => {
  expect(multiplyFood({ ...SOUP, amountG: 200 }, 1.5)).toMatchObject({
    name: 'Soup',
    amountG: 300,
    kcal: 135,
  });
});

it('leaves one serving unchanged', () => {
  expect(scaleFood(SOUP, 1)).toEqual(SOUP);
});

it('keeps an unknown nutrient unknown', () => {
  expect(scaleFood(SOUP, 2).fatG).toBeNull();
});

it('keeps the preparation at the end of a long name', () => {
  const name = `Beef, ${'lean, '.repeat(12)}cooked`;

  expect(scaleFood({ ...SOUP, amountG: 100, name }, 100).name).toMatch(/^Beef, .*….*cooked$/);
});

it('shortens a long name at word boundaries', () => {
  const name = 'Beef, chuck, under blade center steak, boneless, trimmed to 0" fat, select, raw';

  expect(scaleFood({ ...SOUP, amountG: 100, name }, 100).name).toBe(
    'Beef, chuck, under blade… to 0" fat, select, raw',
  );
});

it.each([null, 100])('keeps the name within 60 characters when amountG is %s', (amountG) => {
  expect(scaleFood({ ...SOUP, amountG, name: 'a'.repeat(90) }, 2).name).toHaveLength(60);
});

it.each([
  [{ kcal: 5000 }, true],
  [{ kcal: 5001 }, false],
  [{ carbG: 1251 }, false],
  [{ saltG: 101 }, false],
])('judges %j as within the meal limits: %s', (values, isExpected) => {
  expect(isWithinMealLimits({ ...SOUP, ...values })).toBe(isExpected);
});
