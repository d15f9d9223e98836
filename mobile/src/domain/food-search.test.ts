import { buildFoodCatalog } from '../../scripts/food-catalog/build-food-catalog';
import { readMextWorkbook } from '../../scripts/food-catalog/mext-workbook';
import { buildMextWorkbook } from '../../test/mext-workbook';
import { createFoodSearchIndex, searchFoods, type FoodSearchIndex } from './food-search';

let index: FoodSearchIndex;

beforeAll(async () => {
  index = createFoodSearchIndex(await buildFoodCatalog(readMextWorkbook()));
});

function listResultNames(query: string) {
  return searchFoods(index, query, 'en').map(({ food }) => food.name);
}

it.each([
  ['egg', 'Egg'],
  ['ＥＧＧ', 'Egg'],
  ['たまご', 'Egg'],
  ['タマゴ', 'Egg'],
  ['rice', 'Rice, cooked'],
  ['ごはん', 'Rice, cooked'],
  ['ご飯', 'Rice, cooked'],
  ['chicken breast', 'Chicken breast, skinless, cooked'],
  ['鶏肉', 'Chicken breast, skinless, cooked'],
  ['鮭', 'Salmon, grilled'],
  ['ﾊﾞﾅﾅ', 'Banana'],
  ['ばなな', 'Banana'],
  ['milk', 'Milk, whole'],
  ['coffee', 'Coffee, black'],
  ['potato', 'Potato, boiled'],
  ['もも', 'Peach'],
  ['boiled egg', 'Egg, boiled'],
  ['broc', 'Broccoli, boiled'],
])('puts the ordinary food first for "%s"', (query, expectedName) => {
  expect(listResultNames(query)[0]).toBe(expectedName);
});

it('names an everyday food and its portions in the given language', () => {
  const [result] = searchFoods(index, 'rice', 'ja');

  expect(result).toMatchObject({
    food: { name: 'ごはん' },
    portions: [{ label: '小盛り' }, { label: '茶碗1杯', amountG: 150 }, { label: '大盛り' }],
  });
});

it('finds a USDA food with its values per 100 g', () => {
  const [result] = searchFoods(index, 'kumquat', 'en');

  expect(result?.food).toMatchObject({ name: 'Kumquats, raw', amountG: 100, kcal: 71, proteinG: 1.88 });
});

it('keeps a missing nutrient of a MEXT food unknown', async () => {
  const catalog = await buildFoodCatalog(await buildMextWorkbook({ proteinG: '-' }));

  const results = searchFoods(createFoodSearchIndex(catalog), 'シケン', 'ja');

  expect(results).toMatchObject([{ dataSource: 'mext', food: { kcal: 120, proteinG: null } }]);
});

it('returns at most 40 results', () => {
  expect(listResultNames('a')).toHaveLength(40);
});

it.each(['', ' 　', '(,', '.*', 'zzzz'])('finds nothing for "%s"', (query) => {
  expect(listResultNames(query)).toEqual([]);
});
