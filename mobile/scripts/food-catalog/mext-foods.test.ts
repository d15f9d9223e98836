import { buildMextWorkbook, buildWorkbook } from '../../test/mext-workbook';
import { readMextFoods } from './mext-foods';

async function readFood(row?: Parameters<typeof buildMextWorkbook>[0]) {
  return (await readMextFoods(await buildMextWorkbook(row))).get('99001');
}

it('reads each nutrient from the column with its identifier', async () => {
  const food = await readFood();

  expect(food?.nutritionPer100G).toEqual({ kcal: 120, proteinG: 4.5, fatG: 1, carbG: 22.3, saltG: 0.4 });
});

it.each([
  ['Tr', 0],
  ['(Tr)', 0],
  ['(1.5)', 1.5],
  ['-', null],
])('reads the value "%s" as %s', async (proteinG, expectedG) => {
  expect((await readFood({ proteinG }))?.nutritionPer100G.proteinG).toBe(expectedG);
});

it.each([
  ['＜魚類＞　（あじ類）　しけんあじ　焼き', 'しけんあじ 焼き'],
  ['＜魚類＞　（まぐろ類）　しけん　生', 'しけん 生（まぐろ類）'],
  ['しけん　［ひき肉］　生', 'しけん ひき肉 生'],
])('shortens the name "%s"', async (name, expectedName) => {
  expect((await readFood({ name }))?.name).toBe(expectedName);
});

it('rejects an unknown notation', async () => {
  await expect(readFood({ proteinG: 'n/a' })).rejects.toThrow('received "n/a"');
});

it('rejects a workbook with another layout', async () => {
  const workbook = await buildWorkbook([['Name', 'Calories']]);

  await expect(readMextFoods(workbook)).rejects.toThrow('has no 成分識別子 row');
});
