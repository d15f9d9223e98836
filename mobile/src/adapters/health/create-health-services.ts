import type { BaseServices } from '../../services/base-services';
import type { HealthServices } from '../../services/health-services';

export function createHealthServices(base: BaseServices): HealthServices {
  return {};
}
