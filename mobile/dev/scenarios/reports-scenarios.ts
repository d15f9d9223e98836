import type { ScenariosByName } from './scenario';

export const REPORTS_SCENARIOS: ScenariosByName = {};
