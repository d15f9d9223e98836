import { uniq } from 'es-toolkit/array';
import type { LocalDate } from '../local-date';
import { parseDateText, splitDateTime, type DateOrder } from './date-text';
import { getCellValue, type Table } from './read-table';

interface DateReading {
  dateOrder: DateOrder;
  localDate: LocalDate;
}

export interface DateOrderQuestion {
  status: 'needsDateOrder';
  /** A date from the file, which `readings` interpret. */
  sampleText: string;
  readings: DateReading[];
}

const JAPANESE_HEADING_PATTERN = /日/;

function listReadings(dateText: string, dateOrders: DateOrder[]): DateReading[] {
  return dateOrders.flatMap((dateOrder) => {
    const localDate = parseDateText(dateText, dateOrder);
    return localDate === null ? [] : [{ dateOrder, localDate }];
  });
}

/** Returns the order that the file's dates prove, or a question if several give different dates. */
export function detectDateOrder({ columns, rows }: Table): DateOrder | DateOrderQuestion {
  // Japanese spreadsheets also write 2026-11-02 as 26/11/02.
  const possibleOrders: DateOrder[] = JAPANESE_HEADING_PATTERN.test(columns.date?.heading ?? '')
    ? ['yearFirst', 'monthFirst', 'dayFirst']
    : ['monthFirst', 'dayFirst'];
  const cellValues = uniq(rows.map((row) => getCellValue(row, 'date')));
  const dateTexts = uniq(cellValues.map((value) => splitDateTime(value).dateText)).filter(
    (dateText) => listReadings(dateText, possibleOrders).length > 0,
  );
  const consistentOrders = possibleOrders.filter((dateOrder) =>
    dateTexts.every((dateText) => parseDateText(dateText, dateOrder) !== null),
  );
  const candidateOrders = consistentOrders.length > 0 ? consistentOrders : possibleOrders;

  for (const sampleText of dateTexts) {
    const readings = listReadings(sampleText, candidateOrders);
    const isAmbiguous = uniq(readings.map(({ localDate }) => localDate)).length > 1;
    if (isAmbiguous) return { status: 'needsDateOrder', sampleText, readings };
  }
  return consistentOrders[0] ?? 'monthFirst';
}
