import type { AskProvider, EstimateProvider } from './ai/providers';
import type { Database } from './database/database';
import type { Limits } from './limits/limits';
import type { AppStoreClient, GooglePlayClient } from './purchases/store-client';

export interface ServerDependencies {
  database: Database;
  estimateProvider: EstimateProvider;
  askProvider: AskProvider;
  stores: { appStore: AppStoreClient; googlePlay: GooglePlayClient };
  limits: Limits;
  /** Returns epoch milliseconds. */
  getNow: () => number;
}
