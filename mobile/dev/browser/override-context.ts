import type { ApiClient } from '../../src/adapters/api-client';
import type { FakeServices } from '../fakes/fake-services';

export interface OverrideContext {
  fakes: FakeServices;
  /** The client of the dev server. Null in a scenario, which needs no server. */
  apiClient: ApiClient | null;
}
