import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from '../../services/file-picker';

export function createExpoFilePicker(): FilePicker {
  return {
    async pickFile() {
      // Storage providers label CSV and JSON inconsistently, so a type filter would hide valid files.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;
      const copy = new File(asset.uri);
      return {
        name: asset.name,
        sizeBytes: copy.size,
        readText: () => copy.text(),
        deleteCopy: () => copy.delete(),
      };
    },
  };
}
