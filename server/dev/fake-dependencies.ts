import type { Database } from '../src/database/database';
import type { ServerDependencies } from '../src/dependencies';
import { DEFAULT_LIMITS } from '../src/limits/limits';
import { fakeAskProvider } from './fake-ask-provider';
import { fakeEstimateProvider } from './fake-estimate-provider';
import { fakeStores } from './fake-stores';

export function createFakeDependencies(database: Database): ServerDependencies {
  return {
    database,
    estimateProvider: fakeEstimateProvider,
    askProvider: fakeAskProvider,
    stores: fakeStores,
    limits: DEFAULT_LIMITS,
    getNow: Date.now,
  };
}
