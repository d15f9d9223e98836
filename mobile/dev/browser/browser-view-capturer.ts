import { captureRef } from 'react-native-view-shot';
import type { ViewCapturer } from '../../src/services/view-capturer';

export function createBrowserViewCapturer(): ViewCapturer {
  // WebGL clears its buffer after each frame by default, which would leave Skia's lines out of a capture.
  const { GetWebGLContext } = CanvasKit;
  CanvasKit.GetWebGLContext = (canvas, options) =>
    GetWebGLContext(canvas, { ...options, preserveDrawingBuffer: 1 });

  return {
    async capturePng(view) {
      const response = await fetch(await captureRef(view, { format: 'png', result: 'data-uri' }));
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
