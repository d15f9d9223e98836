import { noop } from 'es-toolkit/function';
import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker } from '../../src/services/file-picker';

/** Returns the file that a scenario has set on `scenarioPicker`, or else opens the browser's file input. */
export function createBrowserFilePicker(scenarioPicker: FilePicker): FilePicker {
  return {
    async pickFile() {
      const scenarioFile = await scenarioPicker.pickFile();
      if (scenarioFile) return scenarioFile;
      const { assets } = await getDocumentAsync({ base64: false });
      const file = assets?.[0]?.file;
      return file
        ? { name: file.name, sizeBytes: file.size, readText: () => file.text(), deleteCopy: noop }
        : null;
    },
  };
}
