import { createExpoClipboard } from '../../src/adapters/ai/expo-clipboard';
import type { Services } from '../../src/services/services';
import type { FakeServices } from '../fakes/fake-services';
import { addSampleBanner } from '../sample-banner';
import { createBrowserFilePicker } from './browser-file-picker';
import { createBrowserViewCapturer } from './browser-view-capturer';
import { createDownloadFileSharer } from './download-file-sharer';
import { createDrawnBarcodeScanner } from './drawn-barcode-scanner';

/** Connects the fakes to the browser, so that they draw something, download files and open them. */
export function addBrowserBehavior(fakes: FakeServices): Services {
  return {
    ...fakes,
    ads: addSampleBanner(fakes.ads),
    barcodeScanner: createDrawnBarcodeScanner(fakes.barcodeScanner),
    clipboard: createExpoClipboard(),
    filePicker: createBrowserFilePicker(fakes.filePicker),
    fileSharer: createDownloadFileSharer(fakes.fileSharer),
    viewCapturer: createBrowserViewCapturer(),
  };
}
