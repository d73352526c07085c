import { expect } from 'vitest';
import { test } from '../../../test/support/fixtures';

const terms = {
  name: 'Lotus Labs',
  gstin: '29AAGCB7383J1Z4',
  stateCode: '29',
  commissionPct: 0.125,
};
const put = (world, id, fields) =>
  world.network.put(`/network/labs/${id}`, {
    ...terms,
    owner: { name: 'Lata', email: `lata@${id}.example` },
    ...fields,
  });

test('a lab is created once, however often and at once it is sent', async ({ world }) => {
  const typed = { gstin: '29 aagcb7383j 1z4', stateCode: 29 };
  const answers = await Promise.all([1, 2, 3].map(() => put(world, 'lotus', typed)));
  for (const { body } of answers) {
    expect(body).toMatchObject({
      ...terms,
      id: 'lotus',
      commissionPct: '0.125',
      slaAcceptMinutes: 15,
      verified: false,
      verifiedAt: null,
    });
  }
  await put(world, 'lotus', { owner: { name: 'Other', email: 'other@lotus.example' } });
  expect(await world.sql("select name from staff where lab_id = 'lotus'")).toEqual([
    { name: 'Lata' },
  ]);
});

test('verifiedAt is when the lab became verified', async ({ world }) => {
  const first = (await put(world, 'iris', { verified: true, slaAcceptMinutes: 20 })).body;
  expect(first.verifiedAt).not.toBeNull();
  world.clock.advanceMinutes(60);
  expect((await put(world, 'iris', { verified: true })).body).toEqual(first);
  expect((await put(world, 'iris', { name: 'Iris' })).body).toEqual({ ...first, name: 'Iris' });
  expect((await put(world, 'iris', { verified: false })).body.verifiedAt).toBeNull();
});

test.for([
  [{ gstin: '29AAGCB7383J1Z5' }, 'gstin', /checksum/],
  [{ gstin: 'AAGCB7383J' }, 'gstin', /15 characters/],
  [{ gstin: 29 }, 'gstin', /text/],
  [{ stateCode: '27' }, 'gstin', /state/],
  [{ stateCode: 'KA' }, 'stateCode', /two-digit/],
  [{ commissionPct: 10 }, 'commissionPct', /0.10 is 10%/],
  [{ commissionPct: '10%' }, 'commissionPct', /digits/],
  [{ slaAcceptMinutes: 0 }, 'slaAcceptMinutes', /1 to 1440/],
  [{ owner: undefined }, 'owner', /first owner/],
])('%j is refused and makes no lab', async ([fields, field, cause], { world }) => {
  const { status, body } = await put(world, 'refused', fields);
  expect([status, body.error.field]).toEqual([422, field]);
  expect(body.error.message).toMatch(cause);
  expect(await world.sql("select 1 from labs where id = 'refused'")).toEqual([]);
});

test("the owner sets the letterhead and UPI ID, and none of the network's terms", async ({
  world,
  lab,
}) => {
  const details = { address: '12, 4th Cross', phone: '080-41234567', upiId: ' Sunrise@OkBank ' };
  expect((await lab.frontdesk.patch('/lab', details)).status).toBe(403);
  expect((await lab.owner.patch('/lab', { upiId: 'lab@mail.example' })).status).toBe(422);

  await lab.owner.ok.patch('/lab', { ...details, commissionPct: '0', verified: false });
  await lab.owner.ok.patch('/lab', { address: '' });
  expect((await lab.frontdesk.ok.get('/me')).lab).toMatchObject({
    address: null,
    phone: '+91 80 4123 4567',
    upiId: 'sunrise@okbank',
    commissionPct: '0.10',
    verified: true,
  });

  const { items } = await lab.owner.ok.get('/lab/changes');
  expect(items.filter(({ field }) => field === 'upiId')).toMatchObject([
    { before: null, after: 'sunrise@okbank', byName: 'Anita Rao', staffId: null },
  ]);
  await world.sweep();
  const warnings = world.mailbox.messages.filter(({ text }) => text.includes('sunrise@okbank'));
  expect(warnings).toMatchObject([{ to: lab.owner.email }]);
});
