import Papa from 'papaparse';
import type { ImportField } from './column-specs';
import { applyUnitsRow, matchColumns, type Columns } from './match-columns';

export interface TableRow {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  cells: string[];
  columns: Columns;
}

export interface Table {
  columns: Columns;
  columnCount: number;
  /** The rows below the header, without empty ones. */
  rows: TableRow[];
}

interface Header extends Omit<Table, 'rows'> {
  delimiter: string;
  /** Counts any title above the headings and a row of units below them. */
  headerRowCount: number;
}

export interface TableFailure {
  status: 'failed';
  reason: 'noHeader' | 'noRows' | 'tooManyRows' | 'unbalancedQuotes';
  rowNumber?: number;
}

/** More entries than this would not fit in a backup file. */
export const MAX_IMPORT_ROW_COUNT = 200_000;

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 65_536;

// Papa Parse guesses the delimiter from field counts, which a title or decimal commas mislead.
function findHeader(text: string): Header | null {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    for (const [rowIndex, cells] of data.entries()) {
      const columns = matchColumns(cells);
      if (!columns) continue;
      const columnsWithUnits = applyUnitsRow(columns, data[rowIndex + 1] ?? []);
      return {
        columns: columnsWithUnits ?? columns,
        columnCount: cells.length,
        delimiter,
        headerRowCount: rowIndex + (columnsWithUnits ? 2 : 1),
      };
    }
  }
  return null;
}

export function readTable(fileText: string): ({ status: 'read' } & Table) | TableFailure {
  // Fixed-width exports pad text with NUL, at which SQLite would cut it.
  const text = fileText.replace(/\r\n?/g, '\n').replaceAll('\0', '');
  const header = findHeader(text);
  if (!header) return { status: 'failed', reason: 'noHeader' };
  const { columns, columnCount, delimiter, headerRowCount } = header;

  const maxRowNumber = headerRowCount + MAX_IMPORT_ROW_COUNT;
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, preview: maxRowNumber + 2 });
  // A stray quote joins the following rows into one cell, which would drop them unnoticed.
  if (errors[0]) return { status: 'failed', reason: 'unbalancedQuotes', rowNumber: (errors[0].row ?? 0) + 1 };

  const rows = data
    .map((cells, index) => ({ rowNumber: index + 1, cells, columns }))
    .slice(headerRowCount)
    .filter(({ cells }) => hasText(cells));
  // The final line break adds one empty row.
  if (rows.length > MAX_IMPORT_ROW_COUNT || data.length > maxRowNumber + 1) {
    return { status: 'failed', reason: 'tooManyRows' };
  }
  if (rows.length === 0) return { status: 'failed', reason: 'noRows' };
  return { status: 'read', columns, columnCount, rows };
}

export function hasText(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

/** Returns the trimmed cell, or an empty string if the file has no such column. */
export function getCellText({ cells, columns }: TableRow, field: ImportField): string {
  const column = columns[field];
  return (column && cells[column.index]?.trim()) ?? '';
}

const NO_VALUE_PATTERN = /^([-–—ー−]+|#?n\/?a|nan|null|none|なし)$/i;

/** Like `getCellText`, with full-width characters made ASCII and markers such as "n/a" removed. */
export function getCellValue(row: TableRow, field: ImportField): string {
  const text = getCellText(row, field);
  if (text === '') return text;
  const value = text.normalize('NFKC');
  return NO_VALUE_PATTERN.test(value) ? '' : value;
}
