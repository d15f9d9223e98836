import type { FoodServices } from '../../src/services/food-services';
import { createDrawnBarcodeScanner } from './drawn-barcode-scanner';
import type { OverrideContext } from './override-context';

export function createFoodOverrides({ fakes }: OverrideContext): Partial<FoodServices> {
  return { barcodeScanner: createDrawnBarcodeScanner(fakes.barcodeScanner) };
}
