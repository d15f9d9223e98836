import { seedRecords } from '../seeds/seed-records';
import { buildSteadyHistory, type SteadyHistoryOptions } from '../seeds/steady-history';
import { setUpPlus } from './account-set-ups';
import type { Scenario, ScenarioContext } from './scenario';

type SetUp = NonNullable<Scenario['setUp']>;

/** Returns `setUp` for a user who has Plus. */
export function addPlusPlan(setUp: SetUp): SetUp {
  return async (context) => {
    await setUp(context);
    await setUpPlus(context);
  };
}

export function createSteadyHistorySetUp(options: SteadyHistoryOptions): SetUp {
  return addPlusPlan(({ database }: ScenarioContext) => seedRecords(database, buildSteadyHistory(options)));
}
