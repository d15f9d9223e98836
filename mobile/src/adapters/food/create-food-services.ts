import type { BaseServices } from '../../services/base-services';
import type { FoodServices } from '../../services/food-services';

export function createFoodServices(base: BaseServices): FoodServices {
  return {};
}
