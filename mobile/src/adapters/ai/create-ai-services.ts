import type { AiServices } from '../../services/ai-services';
import type { BaseServices } from '../../services/base-services';
import type { ApiClient } from '../api-client';

export function createAiServices(base: BaseServices, apiClient: ApiClient): AiServices {
  return {};
}
