import type { CrashReporter } from '../../src/services/crash-reporter';

export interface FakeCrashReporter extends CrashReporter {
  reportedErrors: unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const reportedErrors: unknown[] = [];
  let isEnabled = false;
  return {
    isConfigured: true,
    reportedErrors,
    setEnabled(isRequested) {
      isEnabled = isRequested;
    },
    reportError(error) {
      if (isEnabled) reportedErrors.push(error);
    },
  };
}
