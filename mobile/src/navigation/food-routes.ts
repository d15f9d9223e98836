import { CaloriesOnlyScreen } from '../features/entry-form/calories-only-screen';
import { FoodSourcesScreen } from '../features/settings/food-sources-screen';

export const FOOD_STACK_SCREENS = { FoodSources: FoodSourcesScreen };

export const FOOD_SHEET_SCREENS = { CaloriesOnly: CaloriesOnlyScreen };
