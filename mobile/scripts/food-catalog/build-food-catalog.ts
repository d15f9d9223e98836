import { sortBy } from 'es-toolkit/array';
import {
  encodeFoodTable,
  type EncodedFoodTable,
  type FoodCatalogData,
  type SourceFood,
} from '../../src/domain/food-catalog-format';
import { buildEverydayFoods } from './everyday-foods';
import { readMextFoods } from './mext-foods';
import { readUsdaFoods } from './usda-foods';

/** A shorter name is a more general food, and the search keeps this order among equal matches. */
function encodeByNameLength(foods: Map<string, SourceFood>): EncodedFoodTable {
  return encodeFoodTable(sortBy([...foods.values()], [({ name }) => name.length]));
}

export async function buildFoodCatalog(mextWorkbook: Buffer | null): Promise<FoodCatalogData> {
  const usda = readUsdaFoods();
  const mext = mextWorkbook ? await readMextFoods(mextWorkbook) : new Map<string, SourceFood>();
  return {
    everydayFoods: buildEverydayFoods({ usda, mext }),
    tables: { usda: encodeByNameLength(usda), mext: encodeByNameLength(mext) },
  };
}
