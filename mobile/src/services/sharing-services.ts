import type { FileSharer } from './file-sharer';
import type { ViewCapturer } from './view-capturer';

export interface SharingServices {
  fileSharer: FileSharer;
  viewCapturer: ViewCapturer;
}
