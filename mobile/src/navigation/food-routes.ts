import { FoodSourcesScreen } from '../features/settings/food-sources-screen';

export const FOOD_STACK_SCREENS = { FoodSources: FoodSourcesScreen };

export const FOOD_SHEET_SCREENS = {};
