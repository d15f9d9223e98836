import { noop } from 'es-toolkit/function';
import type { FilePicker, PickedFile } from '../../src/services/file-picker';

export interface FakeFilePicker extends FilePicker {
  /** Sets the file that the user picks from now on. Until then, the user cancels. */
  setFile: (text: string, overrides?: Partial<PickedFile>) => void;
}

export function createFakeFilePicker(): FakeFilePicker {
  let file: PickedFile | null = null;
  return {
    pickFile: async () => file,
    setFile(text, overrides) {
      const sizeBytes = new TextEncoder().encode(text).length;
      file = { name: 'file', sizeBytes, readText: async () => text, deleteCopy: noop, ...overrides };
    },
  };
}
