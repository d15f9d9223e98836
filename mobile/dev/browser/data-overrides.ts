import type { DataServices } from '../../src/services/data-services';
import type { OverrideContext } from './override-context';

export function createDataOverrides(context: OverrideContext): Partial<DataServices> {
  return {};
}
