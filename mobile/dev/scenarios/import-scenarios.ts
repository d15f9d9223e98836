import type { ScenariosByName } from './scenario';

export const IMPORT_SCENARIOS: ScenariosByName = {};
