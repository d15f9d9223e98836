import { File } from 'expo-file-system';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { ViewCapturer } from '../../services/view-capturer';

export function createViewShotCapturer(): ViewCapturer {
  return {
    async capturePng(view) {
      const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
      try {
        // iOS returns a bare path and Android a file URI.
        return await new File(location.startsWith('/') ? `file://${location}` : location).bytes();
      } finally {
        releaseCapture(location);
      }
    },
  };
}
