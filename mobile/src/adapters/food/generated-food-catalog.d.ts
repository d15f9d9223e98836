// Types the output of scripts/generate-food-catalog.ts, whether or not it has been generated yet.
declare module '*/generated/food-catalog' {
  import type { FoodCatalogData } from '@calorie-balance/mobile/src/domain/food-catalog-format';

  export const FOOD_CATALOG: FoodCatalogData;
}
