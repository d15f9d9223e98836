import { parseDecimalInput } from '../number-input';
import { COLUMN_SPECS, IMPORT_FIELDS } from './column-specs';
import { getCellValue, type Table } from './read-table';

/** Null if no number in the file shows which mark it uses. */
export type DecimalMark = '.' | ',' | null;

const DECIMAL_MARK_SAMPLE_ROW_COUNT = 1000;
const UNAMBIGUOUS_DECIMAL_PATTERN = /([.,])(\d{1,2}|\d{4,})$/;
const SINGLE_GROUP_PATTERN = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;
const POINT_GROUPED_PATTERN = /^[+-]?\d{1,3}(\.\d{3})+,\d+$/;
// Programs write trace amounts as 1.2e-05.
const EXPONENT_NUMBER_PATTERN = /^[+-]?\d([.,]\d+)?e[+-]?\d{1,2}$/i;

/** Splits "70.5 kg" into its number and its unit. */
export function splitQuantity(text: string): { numberText: string; unit: string } {
  if (EXPONENT_NUMBER_PATTERN.test(text)) return { numberText: text, unit: '' };
  const unitIndex = /[^\d\s.,'’+−-]/.exec(text)?.index ?? text.length;
  return {
    numberText: text.slice(0, unitIndex).trim(),
    unit: text.slice(unitIndex).toLowerCase(),
  };
}

export function detectDecimalMark({ rows }: Table): DecimalMark {
  const numberFields = IMPORT_FIELDS.filter((field) => COLUMN_SPECS[field].units);
  const marks = rows
    .slice(0, DECIMAL_MARK_SAMPLE_ROW_COUNT)
    .flatMap((row) => numberFields.map((field) => splitQuantity(getCellValue(row, field)).numberText))
    .flatMap((numberText) => UNAMBIGUOUS_DECIMAL_PATTERN.exec(numberText)?.[1] ?? []);
  if (marks.length === 0) return null;
  return marks.filter((mark) => mark === ',').length > marks.length / 2 ? ',' : '.';
}

/**
 * Parses a number in either convention. "1,140" and "1.140" are read as 1140 only if
 * `canExceedThousand` is true and the mark is not the file's `decimalMark`.
 */
export function parseNumberText(
  text: string,
  decimalMark: DecimalMark,
  canExceedThousand: boolean,
): number | null {
  if (EXPONENT_NUMBER_PATTERN.test(text)) return Number(text.replace(',', '.'));
  const compactText = text.replace(/(\d)[ '’](?=\d{3})/g, '$1');
  const groupMark = SINGLE_GROUP_PATTERN.exec(compactText)?.[1];
  if (groupMark) {
    const isThousandsSeparator = canExceedThousand && groupMark !== decimalMark;
    return Number(compactText.replace(groupMark, isThousandsSeparator ? '' : '.'));
  }
  return parseDecimalInput(
    POINT_GROUPED_PATTERN.test(compactText) ? compactText.replaceAll('.', '') : compactText,
  );
}
