import type { LocalDate } from './local-date';

/** One day's total of a metric: kcal, steps, minutes or ml. */
export interface DailyTotal {
  localDate: LocalDate;
  value: number;
}

/** One reading: a weight in kg, or body fat in percent. */
export interface HealthSample {
  id: string;
  /** Epoch milliseconds. */
  occurredAt: number;
  value: number;
}

/** Both ends are epoch milliseconds. */
export interface SleepInterval {
  startAt: number;
  endAt: number;
}
