export const FOOD_DATA_SOURCE_URLS = {
  mext: 'https://www.mext.go.jp/a_menu/syokuhinseibun/mext_00001.html',
  usda: 'https://fdc.nal.usda.gov',
  openFoodFacts: 'https://world.openfoodfacts.org',
};

export type FoodDataSource = keyof typeof FOOD_DATA_SOURCE_URLS;
