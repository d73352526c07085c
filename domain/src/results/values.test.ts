import { expect, test } from 'vitest';
import { hintFor } from './hints';
import { barOf, criticalText, rangeText } from './ranges';
import { readValue } from './values';

const numeric = (refLow, refHigh, critLow = null, critHigh = null) => ({
  kind: 'numeric',
  options: [],
  refLow,
  refHigh,
  critLow,
  critHigh,
});
const glucose = { ...numeric('70', '100', '40', '500'), unit: 'mg/dL' };
const potassium = numeric('3.5', '5.1', '2.9', '6.0');
const platelets = numeric('150000', '410000');
const gravity = numeric('1.005', '1.030');
const crp = numeric(null, '5');
const hbsag = {
  ...numeric(null, null),
  kind: 'choice',
  options: [
    { value: 'Non-reactive', flag: 'normal' },
    { value: 'Reactive', flag: 'panic' },
  ],
};

test.each([
  ['0', '0', 'normal', numeric('0', '2')],
  ['−6.5', '-6.5', 'low', numeric('-2', '2')],
  ['500', '500', 'high', glucose],
  ['500.1', '500.1', 'panic', glucose],
  ['500.0000000000000001', '500.0000000000000001', 'panic', glucose],
  ['40', '40', 'low', glucose],
  ['1,50,000', '150000', 'normal', platelets],
  ['150,000', '150000', 'normal', platelets],
  [' 98 ', '98', 'normal', glucose],
  ['98\u00a0mg/dL', '98', 'normal', glucose],
  ['1,020', '1020', 'panic', glucose],
  ['1.020', '1.020', 'normal', gravity],
  ['.5', '0.5', 'normal', crp],
  ['5.10', '5.10', 'normal', potassium],
  [4.2, '4.2', 'normal', potassium],
  ['< 5', '<5', 'normal', crp],
  ['>5', '>5', 'high', crp],
  ['<40', '<40', 'low', numeric('40', null)],
  ['>90', '>90', 'panic', glucose],
  ['<80', '<80', 'panic', glucose],
  ['130', '130', 'high', numeric(null, '100')],
  [' reactive', 'Reactive', 'panic', hbsag],
])('%j is printed as %s and flagged %s', (typed, value, flag, param) => {
  expect(readValue(param, typed)).toEqual({ ok: true, value: { value, flag } });
});

test.each([
  ['5,6', /comma/, potassium],
  ['1,020', /comma/, gravity],
  ['5.4 mmol/L', /only digits/, glucose],
  ['(6.5)', /only digits/, potassium],
  ['6.5-', /only digits/, potassium],
  ['≤5', /by itself/, crp],
  ['1e3', /exponent/, potassium],
  ['12.3.4', /one decimal point/, potassium],
  [' ', /Enter a value/, potassium],
  ['<', /Enter a number/, potassium],
  ['9'.repeat(21), /20 digits/, potassium],
  ['maybe', /Non-reactive, Reactive/, hbsag],
])('%j is refused with its cause', (typed, cause, param) => {
  expect(readValue(param, typed).message).toMatch(cause);
});

test('ranges read as words where a dash would not do', () => {
  const params = [potassium, numeric(null, '100'), numeric('40', null), numeric('-2', '2'), hbsag];
  expect(params.map(rangeText)).toEqual([
    '3.5–5.1',
    'up to 100',
    '40 or more',
    '-2 to 2',
    'Non-reactive',
  ]);
  expect([potassium, crp].map(criticalText)).toEqual(['critical 2.9 / 6.0', '']);
});

test('the bar puts a value inside the band exactly when it is normal', () => {
  for (const value of ['-1', '2.9', '3.4', '3.6', '5.0', '5.2', '6.9', '900']) {
    const { from, to, at } = barOf(potassium, value);
    expect(at >= from && at <= to).toBe(readValue(potassium, value).value.flag === 'normal');
    expect(at >= 0 && at <= 1).toBe(true);
  }
  expect(barOf(hbsag, 'Reactive')).toBeNull();
});

test('a hint tells a slipped decimal from a large change, and is quiet otherwise', () => {
  const hint = (value) => hintFor(potassium, value, { value: '4.8' });
  expect([hint('46'), hint('0.5')]).toEqual(['Check the decimal point', 'Check the decimal point']);
  expect(hint('6.9')).toMatch(/large change/);
  expect(hintFor(numeric('135', '145'), '124', { value: '141' })).toMatch(/large change/);
  expect(hint('5.3')).toBeNull();
  expect(hintFor(glucose, '340', { value: '305' })).toBeNull();
  expect(hintFor(crp, '3', { value: '0.3' })).toBeNull();
});
