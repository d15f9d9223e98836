import { parseProductResponse } from './open-food-facts-product';

function parseProduct(fields: object, language: 'en' | 'ja' = 'en') {
  const product = { product_name: 'Granola', nutriments: { 'energy-kcal_100g': 440 }, ...fields };
  return parseProductResponse({ status: 'success', product }, language);
}

it.each([
  [
    'prefers values per 100 g',
    { 'energy-kcal_100g': 440, 'energy-kcal_serving': 220 },
    { amountG: 100, kcal: 440 },
  ],
  [
    'uses values per serving',
    { 'energy-kcal_serving': 220, fat_serving: 7 },
    { amountG: 50, kcal: 220, fatG: 7 },
  ],
  ['converts energy-kj', { 'energy-kj_100g': 1046 }, { kcal: 250 }],
  ['reads energy as kJ', { energy_100g: 1046 }, { kcal: 250 }],
  [
    'replaces impossible kcal with the kJ value',
    { 'energy-kcal_100g': 1046, 'energy-kj_100g': 1046 },
    { kcal: 250 },
  ],
  ['keeps 0 kcal', { 'energy-kcal_100g': 0 }, { kcal: 0 }],
  ['reads a numeric string', { 'energy-kcal_100g': '440', fat_unit: 'g' }, { kcal: 440 }],
  ['calculates salt from sodium', { 'energy-kcal_100g': 440, sodium_100g: 0.5 }, { saltG: 1.27 }],
  [
    'leaves missing nutrients unknown',
    { 'energy-kcal_100g': 440 },
    { proteinG: null, fatG: null, carbG: null, saltG: null },
  ],
  [
    'drops impossible nutrients',
    { 'energy-kcal_100g': 440, fat_100g: -1, salt_100g: 500, proteins_100g: '' },
    { fatG: null, saltG: null, proteinG: null },
  ],
])('%s', (_, nutriments, expectedFood) => {
  expect(parseProduct({ serving_quantity: '50', nutriments })).toMatchObject({
    product: { food: expectedFood },
  });
});

it('has no mass for values per serving without a serving size', () => {
  expect(parseProduct({ serving_quantity: 0, nutriments: { 'energy-kcal_serving': 220 } })).toMatchObject({
    product: { food: { amountG: null, kcal: 220 }, servingG: null },
  });
});

it.each([undefined, 'none', { fat_100g: 3 }, { 'energy-kcal_100g': 4400 }])(
  'reports nutriments %j as incomplete',
  (nutriments) => {
    expect(parseProduct({ nutriments })).toEqual({ status: 'incomplete', name: 'Granola' });
  },
);

it.each([
  [{ brands: 'Acme, Acme Foods' }, 'en', 'Acme Granola'],
  [{ brands: 'ACME', product_name: 'Acme granola' }, 'en', 'Acme granola'],
  [{ product_name_ja: 'グラノーラ' }, 'ja', 'グラノーラ'],
  [{ product_name_ja: '' }, 'ja', 'Granola'],
  [{ product_name: 'a'.repeat(200) }, 'en', 'a'.repeat(60)],
] as const)('names %j in %s', (fields, language, name) => {
  expect(parseProduct(fields, language)).toMatchObject({ product: { food: { name } } });
});
