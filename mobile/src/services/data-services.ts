import type { CrashReporter } from './crash-reporter';

export interface DataServices {
  crashReporter: CrashReporter;
}
