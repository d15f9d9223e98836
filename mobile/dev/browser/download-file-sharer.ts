import type { FileSharer } from '../../src/services/file-sharer';

/** Downloads the file in place of opening a share sheet. A scenario can still make `fakeSharer` fail. */
export function createDownloadFileSharer(fakeSharer: FileSharer): FileSharer {
  return {
    ...fakeSharer,
    async shareFile(file) {
      await fakeSharer.shareFile(file);
      const { fileName, mimeType, content } = file;
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content.slice()], { type: mimeType }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}
