import type { ScenariosByName } from './scenario';

export const AI_SCENARIOS: ScenariosByName = {};
