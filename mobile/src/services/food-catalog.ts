import type { FoodCatalogData } from '../domain/food-catalog-format';

export interface FoodCatalog {
  loadCatalog: () => Promise<FoodCatalogData>;
}
