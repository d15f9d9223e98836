import { LOGGING_SCENARIOS } from './logging-scenarios';
import { ONBOARDING_SCENARIOS } from './onboarding-scenarios';
import type { ScenariosByName } from './scenario';
import { SETTINGS_SCENARIOS } from './settings-scenarios';

export const SCENARIO_GROUPS: Record<string, ScenariosByName> = {
  Logging: LOGGING_SCENARIOS,
  Onboarding: ONBOARDING_SCENARIOS,
  Settings: SETTINGS_SCENARIOS,
};

export const SCENARIOS: ScenariosByName = Object.assign({}, ...Object.values(SCENARIO_GROUPS));
