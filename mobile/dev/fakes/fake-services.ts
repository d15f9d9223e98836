import { createFakeAiServices, type FakeAiServices } from './fake-ai-services';
import { createFakeBaseServices, type FakeBaseServices, type FakeServiceOptions } from './fake-base-services';
import { createFakeDataServices, type FakeDataServices } from './fake-data-services';
import { createFakeFoodServices, type FakeFoodServices } from './fake-food-services';
import { createFakeHealthServices, type FakeHealthServices } from './fake-health-services';
import { createFakePlusServices, type FakePlusServices } from './fake-plus-services';
import { createFakeSharingServices, type FakeSharingServices } from './fake-sharing-services';

export interface FakeServices
  extends
    FakeBaseServices,
    FakeHealthServices,
    FakeSharingServices,
    FakeAiServices,
    FakePlusServices,
    FakeDataServices,
    FakeFoodServices {}

export function createFakeServices(options: FakeServiceOptions): FakeServices {
  const base = createFakeBaseServices(options);
  return {
    ...base,
    ...createFakeHealthServices(base),
    ...createFakeSharingServices(base),
    ...createFakeAiServices(base),
    ...createFakePlusServices(base),
    ...createFakeDataServices(base),
    ...createFakeFoodServices(base),
  };
}
