import type { ScenariosByName } from './scenario';

export const TRENDS_SCENARIOS: ScenariosByName = {};
