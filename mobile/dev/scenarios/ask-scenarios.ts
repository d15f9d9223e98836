import type { ScenariosByName } from './scenario';

export const ASK_SCENARIOS: ScenariosByName = {};
