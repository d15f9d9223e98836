import html2canvas from 'html2canvas-pro';
import type { ViewCapturer } from '../../src/services/view-capturer';

/** html2canvas lays out a copy of the page, which lacks the fonts that a script has added. */
function copyFonts(clonedDocument: Document): void {
  document.fonts.forEach((fontFace) => clonedDocument.fonts.add(fontFace));
}

export function createBrowserViewCapturer(): ViewCapturer {
  // WebGL clears its buffer after each frame by default, which would leave Skia's lines out of a capture.
  const { GetWebGLContext } = CanvasKit;
  CanvasKit.GetWebGLContext = (canvas, options) =>
    GetWebGLContext(canvas, { ...options, preserveDrawingBuffer: 1 });

  return {
    async capturePng(view) {
      if (!(view instanceof HTMLElement)) throw new TypeError('view must be an HTMLElement');
      const canvas = await html2canvas(view, { logging: false, onclone: copyFonts });
      const response = await fetch(canvas.toDataURL('image/png'));
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
