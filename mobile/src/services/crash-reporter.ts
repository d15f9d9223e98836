export interface CrashReporter {
  /** False in a build without a DSN, which never sends a report. */
  isConfigured: boolean;
  /** Nothing is sent until this is called with true. */
  setEnabled: (isEnabled: boolean) => void;
  /** Never throws and never waits for the network. */
  reportError: (error: unknown) => void;
}
