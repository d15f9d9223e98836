import { addDays, buildInstant, type DateRange } from '../../domain/local-date';

/** Returns the local midnights that enclose `dateRange`. */
export function getInstantRange({ startDate, endDate }: DateRange): { startAt: Date; endAt: Date } {
  return { startAt: buildInstant(startDate), endAt: buildInstant(addDays(endDate, 1)) };
}
