export interface Clock {
  getNow: () => Date;
  /** Calls `listener` at the start of every minute, midnight included. Returns the unsubscribe function. */
  subscribeToMinutes: (listener: () => void) => () => void;
}
