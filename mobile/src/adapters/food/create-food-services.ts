import { version } from '../../../package.json';
import { FOOD_DATA_SOURCE_URLS } from '../../domain/food-data-sources';
import type { BaseServices } from '../../services/base-services';
import type { FoodServices } from '../../services/food-services';
import { CONTACT_EMAIL } from '../build-settings';
import { createBundledFoodCatalog } from './bundled-food-catalog';
import { createExpoBarcodeScanner } from './expo-barcode-scanner';
import { createOpenFoodFactsClient } from './open-food-facts-client';

export function createFoodServices({ clock }: BaseServices): FoodServices {
  return {
    barcodeScanner: createExpoBarcodeScanner(),
    foodCatalog: createBundledFoodCatalog(),
    productDatabase: createOpenFoodFactsClient({
      baseUrl: FOOD_DATA_SOURCE_URLS.openFoodFacts,
      appVersion: version,
      contactEmail: CONTACT_EMAIL,
      clock,
    }),
  };
}
