export interface CrashReporter {
  setEnabled: (isEnabled: boolean) => void;
  /** Never throws and never waits for the network. */
  reportError: (error: unknown) => void;
}
