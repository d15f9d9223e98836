import type { HealthServices } from '../../src/services/health-services';
import type { OverrideContext } from './override-context';

export function createHealthOverrides(context: OverrideContext): Partial<HealthServices> {
  return {};
}
