import type { ImportField } from './column-specs';
import { getCellText, type TableRow } from './read-table';

type SkipReason =
  | 'missingDate'
  | 'invalidDate'
  | 'invalidTime'
  | 'futureDate'
  | 'missingKcal'
  | 'missingDuration'
  | 'missingValue'
  | 'invalidNumber'
  | 'outOfRange'
  | 'invalidEncoding'
  | 'extraCells'
  | 'deleted'
  | 'total';

export interface SkippedRow {
  rowNumber: number;
  reason: SkipReason;
  /** The cell at fault with its heading, or else the start of the row. */
  excerpt: string;
}

const MAX_EXCERPT_LENGTH = 80;

/** Ends the reading of one row. `parseImportFile` catches it and lists the row as skipped. */
export class RowError extends Error {
  constructor(
    readonly reason: SkipReason,
    readonly field?: ImportField,
  ) {
    super(`Row cannot be imported: reason=${reason}, field=${field}`);
  }
}

export function buildSkippedRow(row: TableRow, { reason, field }: RowError): SkippedRow {
  const excerpt = field
    ? `${row.columns[field]?.heading}: ${getCellText(row, field)}`
    : row.cells
        .map((cell) => cell.trim())
        .filter((cell) => cell !== '')
        .join(', ');
  return { rowNumber: row.rowNumber, reason, excerpt: excerpt.slice(0, MAX_EXCERPT_LENGTH) };
}
