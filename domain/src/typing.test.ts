import { expect, test } from 'vitest';
import { readNumber } from './typing';

test.each([
  ['1,50,000', '150000'],
  ['150,000', '150000'],
  [' 98 ', '98'],
  ['.5', '0.5'],
  ['5.', '5'],
  ['4.50', '4.50'],
  ['007', '7'],
  ['+3', '3'],
  ['−6.5', '-6.5'],
  ['-0.0', '0.0'],
  ['१२.५', '12.5'],
  ['௧௨', '12'],
  ['１２．５', '12.5'],
  ['\u200e140\u00a0', '140'],
])('%j reads as %s', (typed, value) => {
  expect(readNumber(typed)).toEqual({ ok: true, value });
});

test.each([
  ['5,6', /comma/],
  ['0,500', /comma/],
  ['1.200,50', /digits/],
  ['1e3', /exponent/],
  ['12.3.4', /one decimal point/],
  ['1 200', /space/],
  ['10³', /digits/],
  ['', /Enter a number/],
  ['-', /Enter a number/],
])('%j is refused with its cause', (typed, cause) => {
  expect(readNumber(typed)).toEqual({ ok: false, message: expect.stringMatching(cause) });
});
