import type { FoodServices } from '../../src/services/food-services';
import type { OverrideContext } from './override-context';

export function createFoodOverrides(context: OverrideContext): Partial<FoodServices> {
  return {};
}
