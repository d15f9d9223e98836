import { normalizeSearchText } from '../../src/domain/search-text';
import { buildMextWorkbook } from '../../test/mext-workbook';
import { buildEverydayFoods, readEverydayFoodRows } from './everyday-foods';
import { readMextFoods } from './mext-foods';
import { readMextWorkbook } from './mext-workbook';
import { readUsdaFoods } from './usda-foods';

const rows = readEverydayFoodRows();
const usda = readUsdaFoods();
const usdaRows = rows
  .filter(({ usdaId }) => usdaId !== '')
  .map((row) => ({
    name: row.englishName,
    aliases: row.aliases,
    description: usda.get(row.usdaId)?.name ?? '',
  }));

/** True if `description` has every word of one alias, or of the name without its qualifiers. */
function isDescribed({ name, aliases, description }: (typeof usdaRows)[number]) {
  const terms = [name.replace(/[,（].*/, ''), ...aliases.split(';').filter(Boolean)].map(normalizeSearchText);
  return terms.some((term) =>
    term.split(' ').every((word) => normalizeSearchText(description).includes(word)),
  );
}

it('names each food as its USDA row describes it', () => {
  expect(usdaRows.filter((row) => !isDescribed(row))).toEqual([]);
});

it.each([
  [/, raw$/, /raw|unprepared/],
  [/, dry$/, /dry/],
  [/, (cooked|boiled|grilled|roasted|baked)/, /cooked|roasted/],
])('gives each name that matches %s a USDA row that matches %s', (namePattern, descriptionPattern) => {
  const mismatches = usdaRows.filter(
    ({ name, description }) => namePattern.test(name) && !descriptionPattern.test(description),
  );

  expect(mismatches).toEqual([]);
});

it.each(['englishName', 'japaneseName'] as const)('has no duplicate %s', (column) => {
  expect(new Set(rows.map((row) => row[column])).size).toBe(rows.length);
});

it('prefers the MEXT row of a food that has both sources', async () => {
  const mext = await readMextFoods(await buildMextWorkbook({ id: '01088', kcal: 120 }));

  const [rice] = buildEverydayFoods({ usda, mext });

  expect(rice).toMatchObject({ source: 'mext', nutritionPer100G: { kcal: 120 } });
});

it('uses the USDA row without the workbook', () => {
  const [rice] = buildEverydayFoods({ usda, mext: new Map() });

  expect(rice).toMatchObject({ names: { ja: 'ごはん' }, source: 'usda', nutritionPer100G: { kcal: 130 } });
});

it('leaves out a food that only MEXT has without the workbook', () => {
  const foods = buildEverydayFoods({ usda, mext: new Map() });

  expect(foods.map(({ names }) => names.ja)).not.toContain('おにぎり');
});

const officialWorkbook = readMextWorkbook();
const describeWithWorkbook = officialWorkbook ? describe : describe.skip;

describeWithWorkbook('with the workbook at MEXT_WORKBOOK_PATH', () => {
  it('names each food as its MEXT row describes it', async () => {
    const mext = await readMextFoods(officialWorkbook as Buffer);

    const mextRows = rows
      .filter(({ mextId }) => mextId !== '')
      .map((row) => ({
        name: row.japaneseName,
        aliases: row.aliases,
        description: mext.get(row.mextId)?.name ?? '',
      }));

    expect(mextRows.filter((row) => !isDescribed(row))).toEqual([]);
  });
});
