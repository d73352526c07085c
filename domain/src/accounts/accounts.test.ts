import fc from 'fast-check';
import { expect, test } from 'vitest';
import { describeChange } from './audit-words';
import { readGstin } from './gstin';
import { readIdentifier } from './identifier';
import { readUpiId } from './upi-id';

test.each([
  '9845000000',
  '+91 98450 00000',
  '098450-00000',
  '91 9845000000',
  '0091 98450 00000',
  '(+91) 98450 00000',
  '\u202a+91 98450\u201100000\u202c',
  '९८४५० ०००००',
])('%s is the same phone number', (typed) => {
  expect(readIdentifier(typed)).toEqual({ ok: true, value: '+919845000000' });
});

test('an email is read without its case and spaces', () => {
  expect(readIdentifier(' Owner@Lab.example ').value).toBe('owner@lab.example');
});

test.each([
  ['98450', /10 digits/],
  ['98450 00000 1234', /10 digits/],
  ['owner', /email address/],
  ['owner@lab', /email address/],
  ['a@lab.example, b@lab.example', /email address/],
  ['a@lab.example\nBcc: b@lab.example', /email address/],
])('%j is refused with the cause', (typed, cause) => {
  expect(readIdentifier(typed).message).toMatch(cause);
});

test('a GSTIN is read as people type it', () => {
  expect(readGstin(' 29 aagcb-7383j 1z4 ').value).toBe('29AAGCB7383J1Z4');
});

test('any one mistyped character of a GSTIN is caught', () => {
  const gstin = '29AAGCB7383J1Z4';
  fc.assert(
    fc.property(fc.nat(14), fc.nat(35), (place, digit) => {
      const typed = [...gstin].with(place, digit.toString(36).toUpperCase()).join('');
      expect(readGstin(typed).ok).toBe(typed === gstin);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a UPI ID is told from an email address or a bare number', () => {
  expect(readUpiId(' Sunrise.Lab @ OkBank ').value).toBe('sunrise.lab@okbank');
  for (const typed of ['lab@gmail.com', '9845000000', 'lab@bank&am=1', 'sun rise@bank']) {
    expect(readUpiId(typed).ok).toBe(false);
  }
});

test.each([
  ['added', null, 'frontdesk', 'Added as Front desk'],
  ['role', 'technician', 'owner', 'Role changed from Technician to Owner'],
  ['active', 'false', 'true', 'Reactivated'],
  ['phone', null, '+919845000000', 'Phone set to +91 98450 00000'],
  ['upiId', 'lab@bank', null, 'UPI ID removed (it was lab@bank)'],
])('a logged change of %s reads as plain words', (field, before, after, words) => {
  expect(describeChange({ field, before, after })).toBe(words);
});
