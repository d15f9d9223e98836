import type { HealthServices } from '../../src/services/health-services';
import type { FakeBaseServices } from './fake-base-services';

export interface FakeHealthServices extends HealthServices {}

export function createFakeHealthServices(base: FakeBaseServices): FakeHealthServices {
  return {};
}
