import type { PlusServices } from '../../src/services/plus-services';
import type { FakeBaseServices } from './fake-base-services';

export interface FakePlusServices extends PlusServices {}

export function createFakePlusServices(base: FakeBaseServices): FakePlusServices {
  return {};
}
