import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharer } from '../../services/file-sharer';

export function createExpoFileSharer(): FileSharer {
  const directory = new Directory(Paths.cache, 'shared-files');
  return {
    async shareFile({ fileName, mimeType, content }) {
      directory.create({ idempotent: true });
      const file = new File(directory, fileName);
      file.create({ overwrite: true });
      await file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
    clearSharedFiles() {
      if (directory.exists) directory.delete();
    },
  };
}
