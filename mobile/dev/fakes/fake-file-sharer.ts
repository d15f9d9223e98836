import type { FileSharer, SharedFile } from '../../src/services/file-sharer';

export interface FakeFileSharer extends FileSharer {
  /** Every file that has reached the share sheet. */
  sharedFiles: SharedFile[];
  /** The names of the files that are still in the cache. */
  cachedFileNames: Set<string>;
  failNextShare: () => void;
}

export function createFakeFileSharer(): FakeFileSharer {
  const sharedFiles: SharedFile[] = [];
  const cachedFileNames = new Set<string>();
  let shouldFail = false;
  return {
    async shareFile(file) {
      if (shouldFail) {
        shouldFail = false;
        throw new Error(`Simulated failure to share ${file.fileName}`);
      }
      sharedFiles.push(file);
      cachedFileNames.add(file.fileName);
    },
    clearSharedFiles: () => cachedFileNames.clear(),
    sharedFiles,
    cachedFileNames,
    failNextShare() {
      shouldFail = true;
    },
  };
}
