export interface Network {
  isOnline: () => boolean;
  /** Returns the unsubscribe function. */
  subscribeToChanges: (listener: () => void) => () => void;
}
