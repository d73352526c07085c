import { expect, test } from 'vitest';
import { initialsOf, shortName } from './words';

test.each([
  ['Dr Anita Rao', 'AR', 'Anita'],
  ['Dr.Anita S Rao', 'AR', 'Anita'],
  ['Drishti', 'D', 'Drishti'],
  ['K. Ravi', 'KR', 'Ravi'],
  ['मीरा अय्यर', 'मअ', 'मीरा'],
])('%s is %s on an avatar and %s in a header', (name, initials, short) => {
  expect([initialsOf(name), shortName(name)]).toEqual([initials, short]);
});
