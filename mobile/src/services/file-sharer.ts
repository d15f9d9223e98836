export interface SharedFile {
  /** A file name with its extension and without a directory. */
  fileName: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

export interface FileSharer {
  /**
   * Writes `file` to the cache and opens the share sheet. It also resolves when the user cancels,
   * because neither platform reports the outcome.
   */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Deletes the cached files. The receiving app may still be reading one when `shareFile` resolves. */
  clearSharedFiles: () => void;
}
