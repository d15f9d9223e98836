import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as `YYYY-MM-DD`. It has no time zone, and string order is date order. */
export type LocalDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 1440;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

/** Returns the calendar day of `instant` in the phone's current time zone. */
export function getLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the clock time of `instant` in the phone's current time zone, in minutes after midnight. */
export function getMinuteOfDay(instant: Date): number {
  return instant.getHours() * 60 + instant.getMinutes();
}

/** Returns the instant at which the phone's clock shows `minuteOfDay` on `localDate`. */
export function buildInstant(localDate: LocalDate, minuteOfDay = 0): Date {
  const instant = parseISO(localDate);
  instant.setHours(0, minuteOfDay);
  return instant;
}

// Date.parse reads YYYY-MM-DD as midnight UTC, where every day has 24 hours.
export function addDays(localDate: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(localDate) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns `endDate` minus `startDate` in calendar days. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, dayIndex) => addDays(startDate, dayIndex));
}

/** Returns the `dayCount` days that end on `endDate`. */
export function getTrailingRange(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function getSingleDayRange(localDate: LocalDate): DateRange {
  return { startDate: localDate, endDate: localDate };
}
