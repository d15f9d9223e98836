/** Rounds half away from zero, so that opposite values round alike. Never returns -0. */
export function roundTo(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  // The epsilon corrects products such as 1.005 * 100 = 100.49999999999999.
  const magnitude = Math.round(Math.abs(value) * scale * (1 + Number.EPSILON)) / scale;
  return value < 0 && magnitude !== 0 ? -magnitude : magnitude;
}
