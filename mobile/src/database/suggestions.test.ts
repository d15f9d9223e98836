import { buildMealEntry, TODAY } from '../../dev/seeds/builders';
import { getDemoFood } from '../../dev/seeds/demo-menu';
import type { SeedRecords } from '../../dev/seeds/seed-records';
import { createTestDatabase } from '../../test/test-database';
import { filterSuggestions } from '../domain/suggestions';
import { listFoodSuggestions } from './suggestions';

async function listSuggestedFoods(records: SeedRecords, query = '') {
  return filterSuggestions(listFoodSuggestions(await createTestDatabase(records), TODAY), query).map(
    ({ item }) => item,
  );
}

it('lists a favorite before a frequently logged food', async () => {
  const foods = await listSuggestedFoods({
    meals: [buildMealEntry({ name: 'Toast' }), buildMealEntry({ name: 'Toast' })],
    savedItems: [
      { kind: 'meal', id: 'banana', isFavorite: true, barcode: null, ...getDemoFood('banana', 'en') },
    ],
  });

  expect(foods).toMatchObject([{ name: 'Banana' }, { name: 'Toast' }]);
});

it('lists the more frequent of two equally recent foods first', async () => {
  const meals = ['Soup', 'Toast', 'Toast'].map((name) => buildMealEntry({ name }));

  expect(await listSuggestedFoods({ meals })).toMatchObject([{ name: 'Toast' }, { name: 'Soup' }]);
});

it('lists the more recent of two equally frequent foods first', async () => {
  const meals = [
    buildMealEntry({ name: 'Soup', localDate: '2026-12-01' }),
    buildMealEntry({ name: 'Toast' }),
  ];

  expect(await listSuggestedFoods({ meals })).toMatchObject([{ name: 'Toast' }, { name: 'Soup' }]);
});

it('suggests the values that were last logged under a name', async () => {
  const meals = [
    buildMealEntry({ time: '08:00', kcal: 600 }),
    buildMealEntry({ time: '13:00', kcal: 700 }),
    buildMealEntry({ time: '09:00', kcal: 800 }),
  ];

  expect(await listSuggestedFoods({ meals })).toMatchObject([{ kcal: 700 }]);
});

it.each(['ばなな', 'ﾊﾞﾅﾅ', 'JUICE バナナ'])('finds バナナ juice by "%s"', async (query) => {
  const meals = ['バナナ juice', 'Toast'].map((name) => buildMealEntry({ name }));

  expect(await listSuggestedFoods({ meals }, query)).toMatchObject([{ name: 'バナナ juice' }]);
});
