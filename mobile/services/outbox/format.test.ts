import { readFileSync } from 'node:fs';
import { dayOf } from '@vialdesk/domain/calendar';
import { queueable } from '@vialdesk/domain/contracts/queueable';
import { expect } from 'vitest';
import { electrolytes, glucose } from '../../../test/support/catalogue';
import { test } from '../../../test/support/fixtures';
import { openPhone } from '../../../test/support/phone';
import { trayOf } from './tray';

// Phones in the field hold items like these. Add lines for a new kind or field, and change none.
const format1 = readFileSync(new URL('format-1.jsonl', import.meta.url), 'utf8');

function diskWith(names) {
  const lines = format1.replace(/\$(\w+)/g, (_, name) => names[name]).match(/.+/g);
  return new Map(lines.map((line) => [`vialdesk/outbox/${JSON.parse(line).id}`, line]));
}

test('every kind of write has a stored example', () => {
  const kinds = format1.match(/.+/g).map((line) => JSON.parse(line).kind);
  expect(new Set(kinds)).toEqual(new Set(Object.keys(queueable)));
});

test('an outbox stored in format 1 opens whole, and a later format is left alone', async ({
  world,
  lab,
}) => {
  const names = {
    lab: lab.id,
    author: lab.owner.id,
    today: dayOf(world.clock.now()),
    accepted: (await lab.book()).id,
    rejected: (await lab.book()).id,
    worked: (await lab.order({ tests: [glucose, electrolytes] })).id,
    held: (await lab.order()).id,
  };
  const disk = diskWith(names).set('vialdesk/outbox/later', '{"format":99}');
  const phone = await openPhone(world, lab.owner, { disk });
  const { get } = lab.owner.ok;

  await expect.poll(phone.unsent).toMatchObject([{}, {}, { alerted: true }]);
  expect(await get(`/bookings/${names.accepted}`)).toMatchObject({ status: 'accepted' });
  expect(await get(`/bookings/${names.rejected}`)).toMatchObject({ status: 'rejected' });
  const worked = await get(`/orders/${names.worked}`);
  expect(worked).toMatchObject({ stage: 'qc', paid: '1000.00', alerts: [{ outcome: 'informed' }] });
  expect(worked.payments).toMatchObject([
    { method: 'upi', amount: '200.00', reference: '412345678901' },
    { method: 'card', amount: '300.00', cardLast4: '4242' },
    { method: 'cheque', amount: '400.00', chequeNo: '004512' },
    { method: 'cash', amount: '100.00' },
  ]);
  expect(await get(`/orders/${names.held}`)).toMatchObject({
    paid: '0.00',
    results: [],
    alerts: [{ value: '30' }],
  });

  const [payment, step] = trayOf(phone.unsent(), phone.session().me.staff).mine.refused;
  expect(step.held).toMatchObject([{ detail: 'Glucose 30 mg/dL' }]);
  await phone.actions().keepAsTaken(payment.item);
  await expect
    .poll(async () => (await get('/unapplied')).items.map(({ amount }) => amount).sort())
    .toEqual(['700.00', '900.00']);
  expect(disk.get('vialdesk/outbox/later')).toBe('{"format":99}');
});
