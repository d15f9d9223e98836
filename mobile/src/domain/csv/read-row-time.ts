import { buildEntryTime, type EntryTime } from '../entry-time';
import { buildInstant, getLocalDate, MS_PER_MINUTE } from '../local-date';
import { parseClockTime, parseDateText, parseUtcOffset, splitDateTime, type DateOrder } from './date-text';
import { getCellValue, type TableRow } from './read-table';
import { RowError } from './skipped-row';

export interface RowTime extends EntryTime {
  /** False if the row states no time of day, so that the importer chose one. */
  hasClockTime: boolean;
}

export interface TimeOptions {
  dateOrder: DateOrder;
  now: Date;
}

const UTC_PATTERN = /^(z|utc|gmt)$/i;

function buildZonedTime(localDate: string, secondOfDay: number, zoneText: string): EntryTime {
  const clockTimeAsUtc = Date.parse(localDate) + secondOfDay * 1000;
  // A UTC timestamp does not say where the user was, so it is shown in the phone's zone.
  if (UTC_PATTERN.test(zoneText)) return buildEntryTime(new Date(clockTimeAsUtc));

  const utcOffsetMinutes = parseUtcOffset(zoneText);
  if (utcOffsetMinutes !== null) {
    return { occurredAt: clockTimeAsUtc - utcOffsetMinutes * MS_PER_MINUTE, utcOffsetMinutes, localDate };
  }
  const instant = buildInstant(localDate, Math.floor(secondOfDay / 60));
  instant.setSeconds(secondOfDay % 60);
  return buildEntryTime(instant);
}

/** A row without a time takes `defaultMinuteOfDay`, or the current time if that is still to come today. */
export function readRowTime(
  row: TableRow,
  defaultMinuteOfDay: number,
  { dateOrder, now }: TimeOptions,
): RowTime {
  const dateValue = getCellValue(row, 'date');
  if (dateValue === '') throw new RowError('missingDate');
  const { dateText, timeText: dateCellTimeText } = splitDateTime(dateValue);
  const localDate = parseDateText(dateText, dateOrder);
  if (localDate === null) throw new RowError('invalidDate', 'date');

  const timeValue = getCellValue(row, 'time');
  const timeText = timeValue || dateCellTimeText;
  if (timeText === '') {
    const instant = buildInstant(localDate, defaultMinuteOfDay);
    if (instant > now && localDate !== getLocalDate(now)) throw new RowError('futureDate', 'date');
    return { ...buildEntryTime(instant > now ? now : instant), hasClockTime: false };
  }

  const clockTime = parseClockTime(timeText);
  if (clockTime === null) throw new RowError('invalidTime', timeValue ? 'time' : 'date');
  const time = buildZonedTime(
    localDate,
    clockTime.secondOfDay,
    clockTime.zoneText || getCellValue(row, 'timeZone'),
  );
  if (time.occurredAt > now.getTime()) throw new RowError('futureDate', 'date');
  return { ...time, hasClockTime: true };
}
