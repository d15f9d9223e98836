import { createExpoClipboard } from '../../src/adapters/ai/expo-clipboard';
import { createExpoPhotoPicker } from '../../src/adapters/ai/expo-photo-picker';
import { createHttpAiClient } from '../../src/adapters/ai/http-ai-client';
import type { AiServices } from '../../src/services/ai-services';
import type { OverrideContext } from './override-context';

export function createAiOverrides({ apiClient }: OverrideContext): Partial<AiServices> {
  return {
    clipboard: createExpoClipboard(),
    ...(apiClient && {
      aiClient: createHttpAiClient(apiClient),
      photoPicker: createExpoPhotoPicker((uri) => URL.revokeObjectURL(uri)),
    }),
  };
}
