import { addDays as addDaysToInstant } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addQuarters } from 'date-fns/addQuarters';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfYear } from 'date-fns/startOfYear';
import { addDays, buildInstant, getLocalDate, type DateRange, type LocalDate } from './local-date';

export type PeriodSize = 'day' | 'week' | 'month' | 'quarter' | 'year';

/** A calendar period. Weeks start on Monday. */
export interface Period extends DateRange {
  size: PeriodSize;
}

interface CalendarUnit {
  getStart: (instant: Date) => Date;
  addUnits: (instant: Date, unitCount: number) => Date;
}

const CALENDAR_UNITS: Record<PeriodSize, CalendarUnit> = {
  day: { getStart: startOfDay, addUnits: addDaysToInstant },
  week: { getStart: startOfISOWeek, addUnits: addWeeks },
  month: { getStart: startOfMonth, addUnits: addMonths },
  quarter: { getStart: startOfQuarter, addUnits: addQuarters },
  year: { getStart: startOfYear, addUnits: addYears },
};

/** Returns the period of `size` that contains `localDate`. */
export function getPeriod(size: PeriodSize, localDate: LocalDate): Period {
  const { getStart, addUnits } = CALENDAR_UNITS[size];
  const start = getStart(buildInstant(localDate));
  return { size, startDate: getLocalDate(start), endDate: addDays(getLocalDate(addUnits(start, 1)), -1) };
}

export function getLastElapsedDate({ endDate }: DateRange, today: LocalDate): LocalDate {
  return endDate < today ? endDate : today;
}

/** Returns the period `periodCount` periods later, or earlier if `periodCount` is negative. */
export function shiftPeriod({ size, startDate }: Period, periodCount: number): Period {
  return getPeriod(size, getLocalDate(CALENDAR_UNITS[size].addUnits(buildInstant(startDate), periodCount)));
}
