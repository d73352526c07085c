import { expect, test } from 'vitest';
import { statusAt } from '../bookings/deadline';
import { advanceSummary, nextAction, statusLabel, trackerOf } from './progress';
import { tatOf } from './tat';
import { capOf, tubesFor } from './tubes';

const accepted = {
  stage: 'received',
  sampleStatus: 'awaiting',
  redraw: [],
  reportStatus: null,
  cancelledAt: null,
};

test('following the next action walks the tracker one stop at a time', () => {
  const seen = [];
  for (let order = accepted; ; order = advanceSummary(order, nextAction(order).action)) {
    seen.push([
      nextAction(order).label,
      trackerOf(order).find(({ state }) => state === 'current').label,
    ]);
    if (order.stage === 'qc') break;
  }
  expect(seen).toEqual([
    ['Receive sample', 'Received'],
    ['Verify quality', 'Verified'],
    ['Start processing', 'Processing'],
    ['Complete QC', 'QC'],
    ['Upload report', 'Report'],
  ]);
});

test.each([
  [{ redraw: ['Serum'] }, 'Recollect', 'Receive sample'],
  [{ cancelledAt: '2027-01-07T00:00:00Z' }, 'Cancelled', undefined],
  [{ stage: 'done', reportStatus: 'withdrawn' }, 'Report withdrawn', 'Replace report'],
  [{ stage: 'done', reportStatus: 'current' }, 'Report ready', undefined],
])('%j shows as %s', (fields, label, action) => {
  const order = { ...accepted, ...fields };
  expect([statusLabel(order), nextAction(order)?.label]).toEqual([label, action]);
});

test('the turnaround clock warns in its last quarter', () => {
  const at = (time) => `2027-01-07T${time}:00Z`;
  const order = { receivedAt: at('06:00'), tatDueAt: at('10:00'), doneAt: null };
  expect(tatOf(order, at('08:59'))).toEqual({ state: 'running', label: 'Due in 1 h 1 min' });
  expect(tatOf(order, at('09:20'))).toEqual({ state: 'warning', label: 'Due in 40 min' });
  expect(tatOf(order, at('10:25'))).toEqual({ state: 'late', label: '25 min late' });
  expect(tatOf({ ...order, doneAt: at('10:00') }, at('12:00')).state).toBe('met');
});

test('there is one tube for each kind of specimen, and its additive decides the cap', () => {
  const tests = ['Serum', 'EDTA plasma', 'serum', null].map((specimen, code) => ({
    code,
    specimen,
  }));
  expect(
    tubesFor('ORD-1', tests).map((tube) => [tube.barcode, tube.testCodes, capOf(tube.specimen)]),
  ).toEqual([
    ['ORD-1-1', [0, 2], 'gold'],
    ['ORD-1-2', [1], 'lavender'],
    ['ORD-1-3', [3], 'unknown'],
  ]);
});

test('a booking is pending up to its deadline and no longer', () => {
  const booking = { status: 'pending', respondBy: 1000 };
  expect([statusAt(booking, 1000), statusAt(booking, 1001)]).toEqual(['pending', 'expired']);
});
