import { AI_SCENARIOS } from './ai-scenarios';
import { ANALYSIS_SCENARIOS } from './analysis-scenarios';
import { ASK_SCENARIOS } from './ask-scenarios';
import { BACKUP_SCENARIOS } from './backup-scenarios';
import { FOOD_SCENARIOS } from './food-scenarios';
import { HEALTH_SCENARIOS } from './health-scenarios';
import { IMPORT_SCENARIOS } from './import-scenarios';
import { LOGGING_SCENARIOS } from './logging-scenarios';
import { ONBOARDING_SCENARIOS } from './onboarding-scenarios';
import { PLUS_SCENARIOS } from './plus-scenarios';
import { REPORTS_SCENARIOS } from './reports-scenarios';
import type { ScenariosByName } from './scenario';
import { SETTINGS_SCENARIOS } from './settings-scenarios';
import { TRENDS_SCENARIOS } from './trends-scenarios';

export const SCENARIO_GROUPS: Record<string, ScenariosByName> = {
  Logging: LOGGING_SCENARIOS,
  Onboarding: ONBOARDING_SCENARIOS,
  'Food search': FOOD_SCENARIOS,
  'Health and reminders': HEALTH_SCENARIOS,
  Trends: TRENDS_SCENARIOS,
  Reports: REPORTS_SCENARIOS,
  'Plus analysis': ANALYSIS_SCENARIOS,
  'AI estimates': AI_SCENARIOS,
  Ask: ASK_SCENARIOS,
  Purchases: PLUS_SCENARIOS,
  'Backup and privacy': BACKUP_SCENARIOS,
  'Import and export': IMPORT_SCENARIOS,
  Settings: SETTINGS_SCENARIOS,
};

export const SCENARIOS: ScenariosByName = Object.assign({}, ...Object.values(SCENARIO_GROUPS));
