import { clamp } from 'es-toolkit/math';
import { MS_PER_DAY, MS_PER_MINUTE, type LocalDate } from './local-date';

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

/** Returns the part of the day, in [0, 1], that had passed on the phone's clock at `syncedAt`. */
export function getSyncedFraction({ localDate, syncedAt }: HealthDay): number {
  // Date.parse reads localDate as midnight UTC, so the clock time is expressed in UTC too.
  const clockTime = syncedAt - new Date(syncedAt).getTimezoneOffset() * MS_PER_MINUTE;
  return clamp((clockTime - Date.parse(localDate)) / MS_PER_DAY, 0, 1);
}

/** Returns the measured active energy. Health stores report a day without samples as 0. */
export function getHealthActiveKcal(healthDay: HealthDay | undefined): number | null {
  return healthDay?.activeKcal || null;
}
