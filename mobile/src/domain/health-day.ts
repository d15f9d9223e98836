import type { LocalDate } from './local-date';

/** One day's totals from the health store. Null means that the store has no value. */
export interface HealthDay {
  localDate: LocalDate;
  activeKcal: number | null;
  restingKcal: number | null;
  stepCount: number | null;
  /** Sleep that ended on `localDate`. */
  sleepMinutes: number | null;
  waterMl: number | null;
  /** When `restingKcal` was read or, without it, when the day was first stored. Epoch milliseconds. */
  syncedAt: number;
}

/** Returns the measured active energy. Health stores report a day without samples as 0. */
export function getHealthActiveKcal(healthDay: HealthDay | undefined): number | null {
  return healthDay?.activeKcal || null;
}
