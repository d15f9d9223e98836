const THOUSANDS_GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/**
 * Parses a typed number, accepting full-width characters, Japanese punctuation and a decimal comma.
 * A comma that can be a thousands separator is one. Returns null for anything else.
 */
export function parseDecimalInput(text: string): number | null {
  const asciiText = text
    .normalize('NFKC')
    .trim()
    .replaceAll('。', '.')
    .replaceAll('、', ',')
    .replace(/^[−ー]/, '-');
  const decimalText = THOUSANDS_GROUPED_PATTERN.test(asciiText)
    ? asciiText.replaceAll(',', '')
    : asciiText.replace(',', '.');
  const value = Number(decimalText);
  return DECIMAL_PATTERN.test(decimalText) && Number.isFinite(value) ? value : null;
}
