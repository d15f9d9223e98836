import type { ScenariosByName } from './scenario';

export const BACKUP_SCENARIOS: ScenariosByName = {};
