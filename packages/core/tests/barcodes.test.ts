import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizeBarcode } from '../src/barcodes';

test.each([
  ['a UPC-A', '036000291452', '0036000291452'],
  ['a UPC-A with a leading 0', '0036000291452', '0036000291452'],
  ['a UPC-A as a GTIN-14', '00036000291452', '0036000291452'],
  ['a UPC-A that lost its 0', '36000291452', '0036000291452'],
  ['a UPC-A as printed', ' 0 36000-29145 2\n', '0036000291452'],
  ['full-width digits', '９５２００００２', '95200002'],
  ['an EAN-8', '95200002', '95200002'],
  ['an EAN-8 padded to 13', '0000095200002', '95200002'],
  ['a GTIN-14', '19520000000018', '19520000000018'],
  ['a UPC-E ending in 0 to 2', '04252614', '0042100005264'],
  ['a UPC-E ending in 3', '01234531', '0012300000451'],
  ['a UPC-E ending in 4', '01234543', '0012340000053'],
  ['a UPC-E ending in 5 to 9', '01234565', '0012345000065'],
  ['a UPC-E that lost its 0', '4252614', '0042100005264'],
  ['an EAN-8 from 0 that is no UPC-E', '04252610', '04252610']
])('spells %s one way', (_, typed, code) => {
  expect(normalizeBarcode(typed)).toBe(code);
});

test.each(['', '0000', 'abc', '12a45678', '9.52E+12', '123456789012345'])(
  'finds no barcode in "%s"',
  text => expect(normalizeBarcode(text)).toBeNull()
);

test('neither leading zeros nor a second pass change a code', () => {
  const digits = fc.stringMatching(/^(0{1,4}[1-9]\d{3,6}|[1-9]\d{0,13})$/);
  fc.assert(
    fc.property(digits, fc.nat(6), (typed, zeros) => {
      const code = normalizeBarcode(typed);
      expect(normalizeBarcode('0'.repeat(zeros) + typed)).toBe(code);
      expect(normalizeBarcode(code)).toBe(code);
    }),
    { seed: 952, numRuns: 3000 }
  );
});
