import type { FoodCatalog } from '../../services/food-catalog';

/** The dynamic import keeps the catalog module from being evaluated at launch. */
export function createBundledFoodCatalog(): FoodCatalog {
  return { loadCatalog: async () => (await import('../../../generated/food-catalog')).FOOD_CATALOG };
}
