import { expect } from 'vitest';
import { test } from '../../../test/support/fixtures';

function post(world, lab, name, fields = {}) {
  return world.network.put(`/network/settlements/${lab.id}-${name}`, {
    labId: lab.id,
    periodFrom: '2026-12-01',
    periodTo: '2026-12-07',
    amount: 112480,
    status: 'scheduled',
    ...fields,
  });
}

async function unread(person) {
  return (await person.ok.get('/notifications')).items.filter((item) => !item.read);
}

test('owners are told once of each change to a payout', async ({ world, lab }) => {
  await Promise.all([1, 2, 3].map(() => post(world, lab, 'a')));
  expect(await unread(lab.owner)).toMatchObject([
    { title: 'Payout scheduled', body: '₹1,12,480.00 for 1 – 7 Dec 2026' },
  ]);

  const paid = { status: 'paid', bankRef: 'N4821', paidAt: '2026-12-09T11:00:00+05:30' };
  await post(world, lab, 'a', paid);
  expect(await unread(lab.owner)).toMatchObject([{ title: 'Payout paid' }]);

  await lab.owner.ok.post('/notifications/read-all');
  const again = await post(world, lab, 'a', { ...paid, amount: '112480.00' });
  expect(await unread(lab.owner)).toEqual([]);
  expect((await lab.owner.ok.get('/settlements')).items).toEqual([again.body]);

  await post(world, lab, 'a', { status: 'failed' });
  expect(await unread(lab.owner)).toMatchObject([{ kind: 'payout_failed' }]);
  expect(await unread(lab.frontdesk)).toEqual([]);
});

test('payouts are filtered by period and status, paged and exported', async ({ world, lab }) => {
  await post(world, lab, 'a', { status: 'paid', bankRef: '=1+1', paidAt: '2026-12-09T05:30:00Z' });
  await post(world, lab, 'b', {
    status: 'failed',
    periodFrom: '2026-12-28',
    periodTo: '2027-01-03',
  });
  const statuses = async (query) =>
    (await lab.owner.ok.get(`/settlements?${query}`)).items.map((item) => item.status);

  expect(await statuses('to=2026-12-31')).toEqual(['failed', 'paid']);
  expect(await statuses('from=2027-01-01')).toEqual(['failed']);
  const { nextCursor } = await lab.owner.ok.get('/settlements?limit=1');
  expect(await statuses(`cursor=${nextCursor}`)).toEqual(['paid']);
  expect((await lab.owner.ok.get('/settlements?format=csv&status=paid')).toString()).toBe(
    '\ufeffid,periodFrom,periodTo,amount,status,bankRef,paidAt\r\n' +
      `${lab.id}-a,2026-12-01,2026-12-07,112480.00,paid,'=1+1,2026-12-09T05:30:00.000Z\r\n`,
  );
});

test('a bank reference that a spreadsheet would convert stays text', async ({ world, lab }) => {
  const cellOf = async (bankRef) => {
    await post(world, lab, 'a', { bankRef });
    const file = String(await lab.owner.ok.get('/settlements?format=csv'));
    return /,2026-12-07,112480.00,scheduled,(.*),\r\n$/.exec(file)[1];
  };
  for (const bankRef of ['004512', '700712345678', '4821E5', '12/07', 'DEC-01']) {
    expect(await cellOf(bankRef)).toBe(`"${bankRef}\t"`);
  }
  for (const bankRef of ['N4821', 'UTR123', 'HDFCR52027010712345678']) {
    expect(await cellOf(bankRef)).toBe(bankRef);
  }
});

test('a payout with a backwards period or an unknown lab is refused', async ({ world, lab }) => {
  expect((await post(world, lab, 'a', { periodTo: '2026-11-01' })).status).toBe(422);
  expect((await post(world, lab, 'a', { labId: 'nowhere' })).status).toBe(404);
  expect((await lab.owner.ok.get('/settlements')).items).toEqual([]);
});
