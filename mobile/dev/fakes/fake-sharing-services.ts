import type { SharingServices } from '../../src/services/sharing-services';
import type { FakeBaseServices } from './fake-base-services';

export interface FakeSharingServices extends SharingServices {}

export function createFakeSharingServices(base: FakeBaseServices): FakeSharingServices {
  return {};
}
