import type { BarcodeScanner } from './barcode-scanner';
import type { FoodCatalog } from './food-catalog';
import type { ProductDatabase } from './product-database';

export interface FoodServices {
  barcodeScanner: BarcodeScanner;
  foodCatalog: FoodCatalog;
  productDatabase: ProductDatabase;
}
