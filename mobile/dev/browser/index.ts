import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerLazyApp } from '../register-lazy-app';
import { loadFonts } from './load-fonts';

registerLazyApp(async () => {
  await Promise.all([LoadSkiaWeb({ locateFile: () => canvasKitUrl }), loadFonts()]);
  // Skia's modules read CanvasKit when they are first imported.
  const { createPreviewApp } = await import('./create-preview-app');
  return createPreviewApp();
});
