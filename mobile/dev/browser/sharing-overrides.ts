import type { SharingServices } from '../../src/services/sharing-services';
import { createBrowserViewCapturer } from './browser-view-capturer';
import { createDownloadFileSharer } from './download-file-sharer';
import type { OverrideContext } from './override-context';

export function createSharingOverrides({ fakes }: OverrideContext): Partial<SharingServices> {
  return {
    fileSharer: createDownloadFileSharer(fakes.fileSharer),
    viewCapturer: createBrowserViewCapturer(),
  };
}
