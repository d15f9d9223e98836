export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText: () => Promise<string>;
  /** Deletes the app's temporary copy. The user's file stays. */
  deleteCopy: () => void;
}

export interface FilePicker {
  /** Opens the system's file picker. Resolves to null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
