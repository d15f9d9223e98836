import { buildInstant, getLocalDate, MS_PER_MINUTE, type LocalDate } from './local-date';

/** When an entry happened. The stored offset keeps its date and clock time fixed after travel. */
export interface EntryTime {
  /** Epoch milliseconds. */
  occurredAt: number;
  /** Positive east of UTC: 540 in Japan. */
  utcOffsetMinutes: number;
  localDate: LocalDate;
}

/** Describes `instant` in the phone's current time zone. */
export function buildEntryTime(instant: Date): EntryTime {
  return {
    occurredAt: instant.getTime(),
    // Subtraction instead of negation avoids -0 in UTC.
    utcOffsetMinutes: 0 - instant.getTimezoneOffset(),
    localDate: getLocalDate(instant),
  };
}

export function pickEntryTime({ occurredAt, utcOffsetMinutes, localDate }: EntryTime): EntryTime {
  return { occurredAt, utcOffsetMinutes, localDate };
}

/** Returns the clock time where the entry was made, in minutes after midnight. */
export function getEntryMinuteOfDay({ occurredAt, utcOffsetMinutes }: EntryTime): number {
  const shiftedInstant = new Date(occurredAt + utcOffsetMinutes * MS_PER_MINUTE);
  return shiftedInstant.getUTCHours() * 60 + shiftedInstant.getUTCMinutes();
}

/** Changes the date and clock time. An entry that was made in another time zone keeps its offset. */
export function moveEntryTime(time: EntryTime, localDate: LocalDate, minuteOfDay: number): EntryTime {
  const { utcOffsetMinutes } = time;
  const isInCurrentZone = buildEntryTime(new Date(time.occurredAt)).utcOffsetMinutes === utcOffsetMinutes;
  if (isInCurrentZone) return buildEntryTime(buildInstant(localDate, minuteOfDay));
  const occurredAt = Date.parse(localDate) + (minuteOfDay - utcOffsetMinutes) * MS_PER_MINUTE;
  return { occurredAt, utcOffsetMinutes, localDate };
}

export function compareEntryTimes(first: EntryTime, second: EntryTime): number {
  return first.occurredAt - second.occurredAt;
}
