import type { DataServices } from '../../src/services/data-services';
import type { FakeBaseServices } from './fake-base-services';

export interface FakeDataServices extends DataServices {}

export function createFakeDataServices(base: FakeBaseServices): FakeDataServices {
  return { crashReporter: { setEnabled() {}, reportError() {} } };
}
