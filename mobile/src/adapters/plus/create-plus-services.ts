import type { BaseServices } from '../../services/base-services';
import type { PlusServices } from '../../services/plus-services';
import type { ApiClient } from '../api-client';

export function createPlusServices(base: BaseServices, apiClient: ApiClient): PlusServices {
  return {};
}
