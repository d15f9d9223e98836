import type { BaseServices } from '../../services/base-services';
import type { SharingServices } from '../../services/sharing-services';

export function createSharingServices(base: BaseServices): SharingServices {
  return {};
}
