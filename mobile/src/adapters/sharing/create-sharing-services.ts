import type { BaseServices } from '../../services/base-services';
import type { SharingServices } from '../../services/sharing-services';
import { createExpoFileSharer } from './expo-file-sharer';
import { createViewShotCapturer } from './view-shot-capturer';

export function createSharingServices(base: BaseServices): SharingServices {
  return { fileSharer: createExpoFileSharer(), viewCapturer: createViewShotCapturer() };
}
