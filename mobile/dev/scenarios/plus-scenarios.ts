import type { ScenariosByName } from './scenario';

export const PLUS_SCENARIOS: ScenariosByName = {};
