import type { DataServices } from '../../src/services/data-services';
import { createBrowserFilePicker } from './browser-file-picker';
import type { OverrideContext } from './override-context';

export function createDataOverrides({ fakes }: OverrideContext): Partial<DataServices> {
  return { filePicker: createBrowserFilePicker(fakes.filePicker) };
}
