import { useEffect } from 'react';
import { useServices } from './use-services';
import { useSettings } from './use-settings';

/** Enables or disables the crash reporter when `isCrashReportingEnabled` changes. */
export function useCrashReporting(): void {
  const { crashReporter } = useServices();
  const { isCrashReportingEnabled } = useSettings();
  useEffect(
    () => crashReporter.setEnabled(isCrashReportingEnabled),
    [crashReporter, isCrashReportingEnabled],
  );
}
