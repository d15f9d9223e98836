export type PhotoSource = 'camera' | 'library';
export type PhotoFailure = 'cameraDenied' | 'photoUnreadable';

export type PhotoResult =
  /** `photoBase64` is a JPEG of at most 1024 px on its long side, without metadata. */
  | { status: 'picked'; photoBase64: string }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: PhotoFailure };

/** Neither method rejects. */
export interface PhotoPicker {
  pickPhoto: (source: PhotoSource) => Promise<PhotoResult>;
  /** Returns the result of a pick during which Android destroyed the app's activity, else `cancelled`. */
  recoverPhoto: () => Promise<PhotoResult>;
}
