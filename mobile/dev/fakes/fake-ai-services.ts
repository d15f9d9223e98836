import type { AiServices } from '../../src/services/ai-services';
import { createFakeAiClient, type FakeAiClient } from './fake-ai-client';
import type { FakeBaseServices } from './fake-base-services';
import { createFakeClipboard, type FakeClipboard } from './fake-clipboard';
import { createFakePhotoPicker, type FakePhotoPicker } from './fake-photo-picker';

export interface FakeAiServices extends AiServices {
  aiClient: FakeAiClient;
  clipboard: FakeClipboard;
  photoPicker: FakePhotoPicker;
}

export function createFakeAiServices(base: FakeBaseServices): FakeAiServices {
  return {
    aiClient: createFakeAiClient(base),
    clipboard: createFakeClipboard(),
    photoPicker: createFakePhotoPicker(),
  };
}
