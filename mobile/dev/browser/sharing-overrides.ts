import type { SharingServices } from '../../src/services/sharing-services';
import type { OverrideContext } from './override-context';

export function createSharingOverrides(context: OverrideContext): Partial<SharingServices> {
  return {};
}
