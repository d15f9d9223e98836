import type { ScenariosByName } from './scenario';

export const ANALYSIS_SCENARIOS: ScenariosByName = {};
