import type { FoodServices } from '../../src/services/food-services';
import type { FakeBaseServices } from './fake-base-services';

export interface FakeFoodServices extends FoodServices {}

export function createFakeFoodServices(base: FakeBaseServices): FakeFoodServices {
  return {};
}
