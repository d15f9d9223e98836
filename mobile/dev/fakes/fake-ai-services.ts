import type { AiServices } from '../../src/services/ai-services';
import type { FakeBaseServices } from './fake-base-services';

export interface FakeAiServices extends AiServices {}

export function createFakeAiServices(base: FakeBaseServices): FakeAiServices {
  return {};
}
