import type { TFunction } from 'i18next';
import type { Database } from '../../src/database/database';
import type { Language } from '../../src/domain/settings';
import type { FakeServices } from '../fakes/fake-services';

export interface ScenarioContext {
  services: FakeServices;
  database: Database;
  language: Language;
}

/** A step finds its control by the start of its label or text. An exact match takes precedence. */
export type ScenarioStep =
  | { press: string }
  | { longPress: string }
  | { fill: string; text: string }
  | { scrollTo: string }
  | { waitFor: string };

/** A named state of the app. Scenario modules also load in Node, so they must not import React Native. */
export interface Scenario {
  /** Seeds the database and configures the fakes before the app starts. */
  setUp?: (context: ScenarioContext) => void | Promise<void>;
  /** The taps that lead from launch to the state. Only the browser preview performs them. */
  listSteps?: (t: TFunction, language: Language) => ScenarioStep[];
  /** True if reaching the state makes React log an error. */
  logsError?: boolean;
}

export type ScenariosByName = Record<string, Scenario>;
