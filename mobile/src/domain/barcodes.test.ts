import { parseBarcode } from './barcodes';

it.each([
  ['JAN', '4901234567894', '4901234567894'],
  ['EAN-8', '96385074', '96385074'],
  ['UPC-A', '036000291452', '0036000291452'],
  ['UPC-A with a leading zero', '0036000291452', '0036000291452'],
  ['UPC-E', '04252614', '04252614'],
  ['UPC-E with a three-digit manufacturer code', '01234531', '01234531'],
  ['full-width digits with spaces', '４ ９０１２３４ ５６７８９４', '4901234567894'],
])('accepts %s', (_, text, expectedBarcode) => {
  expect(parseBarcode(text)).toBe(expectedBarcode);
});

it.each(['', '4901234567890', '96385075', '12345', '../4901234567894'])('rejects "%s"', (text) => {
  expect(parseBarcode(text)).toBeNull();
});
