import { createBundledFoodCatalog } from '../../src/adapters/food/bundled-food-catalog';
import type { FoodServices } from '../../src/services/food-services';
import { createFakeBarcodeScanner, type FakeBarcodeScanner } from './fake-barcode-scanner';
import type { FakeBaseServices } from './fake-base-services';
import { createFakeProductDatabase, type FakeProductDatabase } from './fake-product-database';

export interface FakeFoodServices extends FoodServices {
  barcodeScanner: FakeBarcodeScanner;
  productDatabase: FakeProductDatabase;
}

export function createFakeFoodServices({ network }: FakeBaseServices): FakeFoodServices {
  return {
    barcodeScanner: createFakeBarcodeScanner(),
    foodCatalog: createBundledFoodCatalog(),
    productDatabase: createFakeProductDatabase(network),
  };
}
