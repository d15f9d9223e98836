import { createFakeServices, type FakeServiceOptions, type FakeServices } from '../fakes/fake-services';
import { NOW } from '../seeds/builders';
import { SCENARIOS } from './scenario-groups';

export async function createScenarioServices(
  scenarioName: string,
  options: Omit<FakeServiceOptions, 'now'>,
): Promise<FakeServices> {
  const scenario = SCENARIOS[scenarioName];
  if (!scenario) throw new RangeError(`scenarioName must be a key of SCENARIOS, received "${scenarioName}"`);
  const services = createFakeServices({ ...options, now: NOW });
  const database = await services.databaseFile.prepareDatabase();
  await scenario.setUp?.({ services, database, language: options.language });
  return services;
}
