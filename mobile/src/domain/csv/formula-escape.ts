/**
 * Text that a spreadsheet would run as a formula; the export puts an apostrophe before it. Text that
 * already looks escaped matches too, so that `unescapeFormula` is an exact inverse.
 */
export const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠\t\r]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
