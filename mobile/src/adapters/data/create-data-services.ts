import type { BaseServices } from '../../services/base-services';
import type { DataServices } from '../../services/data-services';
import { SENTRY_DSN } from '../build-settings';
import { createExpoFilePicker } from './expo-file-picker';
import { createQuickCryptoCipher } from './quick-crypto-cipher';
import { createSentryCrashReporter } from './sentry-crash-reporter';

export function createDataServices(base: BaseServices): DataServices {
  return {
    backupCipher: createQuickCryptoCipher(),
    crashReporter: createSentryCrashReporter(SENTRY_DSN),
    filePicker: createExpoFilePicker(),
  };
}
