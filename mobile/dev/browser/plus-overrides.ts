import type { PlusServices } from '../../src/services/plus-services';
import type { OverrideContext } from './override-context';

export function createPlusOverrides(context: OverrideContext): Partial<PlusServices> {
  return {};
}
