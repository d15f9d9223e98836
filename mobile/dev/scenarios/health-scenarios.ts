import type { ScenariosByName } from './scenario';

export const HEALTH_SCENARIOS: ScenariosByName = {};
