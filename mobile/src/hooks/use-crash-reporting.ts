import { useEffect } from 'react';
import { useServices } from './use-services';
import { useSettings } from './use-settings';

/** Keeps the crash reporter in step with the user's setting. */
export function useCrashReporting(): void {
  const { crashReporter } = useServices();
  const { isCrashReportingEnabled } = useSettings();
  useEffect(
    () => crashReporter.setEnabled(isCrashReportingEnabled),
    [crashReporter, isCrashReportingEnabled],
  );
}
