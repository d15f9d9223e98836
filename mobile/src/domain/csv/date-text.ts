import { isExists } from 'date-fns/isExists';
import { addDays, MINUTES_PER_DAY, type LocalDate } from '../local-date';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export interface ClockTime {
  secondOfDay: number;
  /** What follows the time, such as "Z" or "+09:00". */
  zoneText: string;
}

const MIN_YEAR = 1970;
const MONTH_PREFIXES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const SPREADSHEET_EPOCH_DATE = '1899-12-30';
const SERIAL_DATE_PATTERN = /^(\d{5})(?:[.,](\d+))?$/;
const ERA_YEAR_PATTERN = /^(令和|平成|R|H) ?(元|\d{1,2})(?= ?[年./-])/i;
/** The Gregorian year that precedes each Japanese era's first year. */
const ERA_BASE_YEARS = { reiwa: 2018, heisei: 1988 };
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const TIME_START_PATTERN = /(午前|午後)? ?\d{1,2}[:時]/;
const CLOCK_TIME_PATTERN =
  /^(午前|午後)? ?(\d{1,2})[:時](\d{1,2})分?(?::?(\d{2})秒?(?:\.\d+)?)? ?([ap]\.?m\.?)? ?(z|(?:utc|gmt)?(?:[+-][\d:]+)?)$/i;
const UTC_OFFSET_PATTERN = /^(?:utc|gmt)?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?$/i;

/** Splits a cell such as "2026-11-02 07:05". A spreadsheet's serial number is spelled out first. */
export function splitDateTime(text: string): { dateText: string; timeText: string } {
  const [, serialDay, serialFraction] = SERIAL_DATE_PATTERN.exec(text) ?? [];
  if (serialDay) {
    const minuteOfDay = Math.min(
      Math.round(Number(`0.${serialFraction ?? 0}`) * MINUTES_PER_DAY),
      MINUTES_PER_DAY - 1,
    );
    return {
      dateText: addDays(SPREADSHEET_EPOCH_DATE, Number(serialDay)),
      timeText:
        minuteOfDay === 0
          ? ''
          : `${Math.floor(minuteOfDay / 60)}:${String(minuteOfDay % 60).padStart(2, '0')}`,
    };
  }
  const timeIndex = TIME_START_PATTERN.exec(text)?.index ?? text.length;
  return { dateText: text.slice(0, timeIndex).trim(), timeText: text.slice(timeIndex).trim() };
}

function buildLocalDate(yearText: string, monthText: string, dayText: string): LocalDate | null {
  const year = Number(yearText.length === 2 ? `20${yearText}` : yearText);
  const localDate = `${year}-${monthText.padStart(2, '0')}-${dayText.padStart(2, '0')}`;
  const isValid =
    localDate.length === 10 && year >= MIN_YEAR && isExists(year, Number(monthText) - 1, Number(dayText));
  return isValid ? localDate : null;
}

/** Turns "令和8年" or "R8." into "2026年" or "2026.". */
function replaceEraYear(text: string): string {
  return text.replace(ERA_YEAR_PATTERN, (_match, eraText: string, yearText: string) => {
    const era = /^(令和|R)$/i.test(eraText) ? 'reiwa' : 'heisei';
    return String(ERA_BASE_YEARS[era] + (yearText === '元' ? 1 : Number(yearText)));
  });
}

/** `dateOrder` applies only if the text has no month name, era or leading four-digit year. */
export function parseDateText(dateText: string, dateOrder: DateOrder): LocalDate | null {
  const text = replaceEraYear(dateText);
  const numbers = COMPACT_DATE_PATTERN.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const [first, second, third] = numbers;
  if (first === undefined || second === undefined || numbers.length > 3) return null;

  if (third === undefined) {
    const month = String(MONTH_PREFIXES.findIndex((prefix) => text.toLowerCase().includes(prefix)) + 1);
    return first.length === 4 ? buildLocalDate(first, month, second) : buildLocalDate(second, month, first);
  }
  if (first.length === 4 || text.includes('年') || dateOrder === 'yearFirst') {
    return buildLocalDate(first, second, third);
  }
  return dateOrder === 'dayFirst'
    ? buildLocalDate(third, second, first)
    : buildLocalDate(third, first, second);
}

export function parseClockTime(text: string): ClockTime | null {
  const match = CLOCK_TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, japaneseMeridiem, hourText, minuteText, secondText = '0', englishMeridiem, zoneText = ''] = match;
  const meridiem = japaneseMeridiem ?? englishMeridiem;
  const [hour, minute, second] = [Number(hourText), Number(minuteText), Number(secondText)];
  if (hour > (meridiem ? 12 : 23) || minute > 59 || second > 59) return null;
  const afternoonHours = /^(p|午後)/i.test(meridiem ?? '') ? 12 : 0;
  const hourOfDay = meridiem ? (hour % 12) + afternoonHours : hour;
  return { secondOfDay: (hourOfDay * 60 + minute) * 60 + second, zoneText };
}

/** Returns the minutes east of UTC for text such as "+09:00" or "UTC-5", or null for other text. */
export function parseUtcOffset(text: string): number | null {
  const [, sign, hourText, minuteText = '0'] = UTC_OFFSET_PATTERN.exec(text) ?? [];
  if (!sign) return null;
  const offsetMinutes = Number(hourText) * 60 + Number(minuteText);
  return sign === '-' ? 0 - offsetMinutes : offsetMinutes;
}
