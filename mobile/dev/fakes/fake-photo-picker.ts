import type { PhotoPicker, PhotoResult } from '../../src/services/photo-picker';
import samplePhoto from './sample-photo.json';

export interface FakePhotoPicker extends PhotoPicker {
  /** Sets the outcome of every later pick. The default is a drawing of a beef bowl. */
  setResult: (result: PhotoResult) => void;
  /** Makes the next pick never return, as when Android destroys the activity. `recoverPhoto` has its result. */
  interruptNextPick: () => void;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const pendingResults: PhotoResult[] = [];
  let result: PhotoResult = { status: 'picked', photoBase64: samplePhoto.base64 };
  let isInterrupting = false;

  return {
    async pickPhoto() {
      if (!isInterrupting) return result;
      isInterrupting = false;
      pendingResults.push(result);
      return new Promise(() => {});
    },
    recoverPhoto: async () => pendingResults.pop() ?? { status: 'cancelled' },
    setResult(newResult) {
      result = newResult;
    },
    interruptNextPick() {
      isInterrupting = true;
    },
  };
}
