import { expect, test } from 'vitest';
import { formatFileSize, MAX_REPORT_BYTES } from './files';
import { initialsOf, whomReportNames } from './patient-check';

const recent = [
  { id: 'ORD-24002', patientName: 'Gordon Cole' },
  { id: 'ORD-24003', patientName: 'Ravi Kumar Sharma' },
  { id: 'ORD-24004', patientName: 'Anil K' },
  { id: 'ORD-24005', patientName: 'L' },
];

test.each([
  ['Patient: MEERA  IYER', 'Meera Iyer', 'patient'],
  ['Name: IYER, Meera', 'Mrs. Meera Iyer', 'patient'],
  ['Meera\nIyer 34F', 'Meera Iyer', 'patient'],
  ['Maria DSouza', 'Maria D’Souza', 'patient'],
  ['JOSE FERNANDES', 'José Fernandes', 'patient'],
  ['K. Ravi', 'Ravi K', 'patient'],
  ['Sample ord24001', 'Meera Iyer', 'patient'],
  ['Meera Iyer, referred by Gordon Cole', 'Meera Iyer', 'patient'],
  ['Gordon Cole', 'Gordon Cole', 'patient'],
  ['िप्र या शमार्', 'प्रिया शर्मा', 'nobody'],
  ['िकरण देसाई', 'किरण देसाई', 'patient'],
  ['Patient: Gordon Cole', 'Meera Iyer', 'ORD-24002'],
  ['Patient: Gordon Cole', 'लक्ष्मी', 'ORD-24002'],
  ['Sample ORD‑24002-1', 'Meera Iyer', 'ORD-24002'],
  ['Ravi Kumar Sharma', 'Ravi Kumar', 'ORD-24003'],
  ['Ravi Kumar Sharma', 'Ravi K', 'ORD-24003'],
  ['Anil Kapoor, ORD-240021, 4 mmol/L', 'Meera Iyer', 'nobody'],
  ['Gordon Street, Cole Town', 'Meera Iyer', 'nobody'],
  ['', 'Meera Iyer', 'nobody'],
])('%j, uploaded for %s, names %s', (text, patientName, expected) => {
  const naming = whomReportNames(text, { id: 'ORD-24001', patientName }, recent);
  expect(naming.order?.id ?? naming.names).toBe(expected);
});

test('initials leave out a title and never give a whole syllable', () => {
  expect(['Mrs. meera Iyer', 'Maria D’Souza', 'श्री राम'].map(initialsOf)).toEqual([
    'M. I.',
    'M. D.',
    'श. र.',
  ]);
});

test('a file just over the limit does not read as 10 MB', () => {
  const sizes = [5264, MAX_REPORT_BYTES, MAX_REPORT_BYTES + 1];
  expect(sizes.map(formatFileSize)).toEqual(['6 KB', '10.0 MB', '10.1 MB']);
});
