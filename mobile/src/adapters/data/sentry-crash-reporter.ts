import { captureException, init } from '@sentry/react-native';
import { once } from 'es-toolkit/function';
import Constants from 'expo-constants';
import type { CrashReporter } from '../../services/crash-reporter';
import { scrubEvent } from './scrub-event';

export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  const isConfigured = Boolean(dsn);
  let isEnabled = false;

  const startSentry = once(() =>
    init({
      dsn,
      release: Constants.expoConfig?.version,
      // Events from the native SDK would bypass beforeSend.
      enableNative: false,
      enableNativeNagger: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      maxBreadcrumbs: 0,
      beforeBreadcrumb: () => null,
      beforeSend: (event) => (isEnabled ? scrubEvent(event) : null),
    }),
  );

  return {
    isConfigured,
    setEnabled(isRequested) {
      isEnabled = isConfigured && isRequested;
      if (isEnabled) startSentry();
    },
    reportError(error) {
      if (isEnabled) captureException(error);
    },
  };
}
