import { sum } from 'es-toolkit/math';

const EAN_13_LENGTH = 13;

/** From the right, GTIN digits have the weights 1, 3, 1, 3, ... and sum to a multiple of 10. */
function hasValidCheckDigit(digits: string): boolean {
  const products = [...digits].reverse().map((digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 3));
  return sum(products) % 10 === 0;
}

/** UPC-E omits a run of zeros from a UPC-A code. Its seventh digit says where they were. */
function expandUpcE(digits: string): string {
  const mode = Number(digits.charAt(6));
  const checkDigit = digits.charAt(7);
  if (mode <= 2) return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${checkDigit}`;
  if (mode <= 4) return `${digits.slice(0, mode + 1)}00000${digits.slice(mode + 1, 6)}${checkDigit}`;
  return `${digits.slice(0, 6)}0000${mode}${checkDigit}`;
}

/**
 * Returns the digits of an EAN-13, JAN, EAN-8, UPC-A or UPC-E code, or null if the length or check
 * digit is wrong. UPC-A gets a leading zero, because scanners differ in whether they report it.
 */
export function parseBarcode(text: string): string | null {
  const digits = text.normalize('NFKC').replace(/[\s-]/g, '');
  if (/^\d{12,13}$/.test(digits))
    return hasValidCheckDigit(digits) ? digits.padStart(EAN_13_LENGTH, '0') : null;
  const isEan8 = /^\d{8}$/.test(digits) && hasValidCheckDigit(digits);
  const isUpcE = /^[01]\d{7}$/.test(digits) && hasValidCheckDigit(expandUpcE(digits));
  return isEan8 || isUpcE ? digits : null;
}
