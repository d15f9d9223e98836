import type { ViewCapturer } from '../../src/services/view-capturer';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

export function createFakeViewCapturer(): ViewCapturer {
  return { capturePng: async () => Uint8Array.from(PNG_SIGNATURE) };
}
