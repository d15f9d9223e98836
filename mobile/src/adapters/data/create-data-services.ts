import type { BaseServices } from '../../services/base-services';
import type { DataServices } from '../../services/data-services';

export function createDataServices(base: BaseServices): DataServices {
  return { crashReporter: { setEnabled() {}, reportError() {} } };
}
