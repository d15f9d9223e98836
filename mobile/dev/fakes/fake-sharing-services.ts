import type { SharingServices } from '../../src/services/sharing-services';
import type { FakeBaseServices } from './fake-base-services';
import { createFakeFileSharer, type FakeFileSharer } from './fake-file-sharer';
import { createFakeViewCapturer } from './fake-view-capturer';

export interface FakeSharingServices extends SharingServices {
  fileSharer: FakeFileSharer;
}

export function createFakeSharingServices(base: FakeBaseServices): FakeSharingServices {
  return { fileSharer: createFakeFileSharer(), viewCapturer: createFakeViewCapturer() };
}
