import { truncateName } from '../limits';
import type { ImportField } from './column-specs';
import { readText } from './read-cells';
import { getCellText, type TableRow } from './read-table';

/** Reads the first of `nameFields` that has text. A row without one is named after its energy column. */
export function readName(row: TableRow, nameFields: ImportField[], kcalField: ImportField): string {
  const nameField = nameFields.find((field) => getCellText(row, field) !== '');
  const name = nameField ? readText(row, nameField) : (row.columns[kcalField]?.heading ?? '');
  return truncateName(name.replaceAll('\n', ' '));
}
