import type { ScenariosByName } from './scenario';

export const FOOD_SCENARIOS: ScenariosByName = {};
