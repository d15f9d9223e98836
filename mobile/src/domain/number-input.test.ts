import fc from 'fast-check';
import { parseDecimalInput } from './number-input';

it.each([
  ['65.5', 65.5],
  ['６５．５', 65.5],
  ['65。5', 65.5],
  ['65,5', 65.5],
  ['65、5', 65.5],
  ['0,125', 0.125],
  ['1,200', 1200],
  ['1,200.5', 1200.5],
  [' 650 ', 650],
  ['.5', 0.5],
  ['65.', 65],
  ['−300', -300],
])('parses "%s" as %d', (text, expectedValue) => {
  expect(parseDecimalInput(text)).toBe(expectedValue);
});

it.each(['1e3', 'abc', '', ' ', '.', '0x10', 'Infinity', '1.2.3', '1,2,3', '6 5'])('rejects "%s"', (text) => {
  expect(parseDecimalInput(text)).toBeNull();
});

it.each([
  ['thousands separators', new Intl.NumberFormat('en-US')],
  ['a decimal comma', new Intl.NumberFormat('de-DE', { useGrouping: false })],
  ['full-width digits', new Intl.NumberFormat('ja-JP-u-nu-fullwide')],
])('reads back any number written with %s', (_style, numberFormat) => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 100_000_000 }), (hundredths) => {
      expect(parseDecimalInput(numberFormat.format(hundredths / 100))).toBe(hundredths / 100);
    }),
    { seed: 1 },
  );
});

it('never returns NaN or an infinite value', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0189.,-+e ．。５') }), (text) => {
      expect(Number.isFinite(parseDecimalInput(text) ?? 0)).toBe(true);
    }),
    { seed: 2, numRuns: 1000 },
  );
});
