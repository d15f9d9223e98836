import { File } from 'expo-file-system';
import type { AiServices } from '../../services/ai-services';
import type { BaseServices } from '../../services/base-services';
import type { ApiClient } from '../api-client';
import { createExpoClipboard } from './expo-clipboard';
import { createExpoPhotoPicker } from './expo-photo-picker';
import { createHttpAiClient } from './http-ai-client';

export function createAiServices(base: BaseServices, apiClient: ApiClient): AiServices {
  return {
    aiClient: createHttpAiClient(apiClient),
    clipboard: createExpoClipboard(),
    photoPicker: createExpoPhotoPicker((uri) => new File(uri).delete()),
  };
}
