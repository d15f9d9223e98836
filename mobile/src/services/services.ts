import type { Database } from '../database/database';
import type { AiServices } from './ai-services';
import type { BaseServices } from './base-services';
import type { DataServices } from './data-services';
import type { FoodServices } from './food-services';
import type { HealthServices } from './health-services';
import type { PlusServices } from './plus-services';
import type { SharingServices } from './sharing-services';

/** Everything outside the app's own code. An entry point passes it to `createApp`. */
export interface Services
  extends
    BaseServices,
    HealthServices,
    SharingServices,
    AiServices,
    PlusServices,
    DataServices,
    FoodServices {}

/** The services together with the open database. */
export interface AppDependencies extends Services {
  database: Database;
}
