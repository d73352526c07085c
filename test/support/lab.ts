import { codeSentTo } from '../../dev/server/stand-ins/mailbox';
import { glucose } from './catalogue';
import { createClient } from './client';

let serial = 0;

export { codeSentTo };

export async function signInByCode({ anyone, mailbox }, identifier) {
  const seen = mailbox.messages.length;
  await anyone.ok.post('/auth/otp/request', { identifier });
  const code = await codeSentTo(mailbox, identifier, seen);
  return anyone.ok.post('/auth/otp/verify', { identifier, code });
}

/** A staff member as an HTTP client, who signs in again when a test moves the clock on. */
async function personAt(world, email) {
  let underWay;
  // Calls that are refused together share one sign-in, since each new code cancels the last.
  const signIn = () =>
    (underWay ??= signInByCode(world, email)
      .then(({ accessToken }) => accessToken)
      .finally(() => (underWay = undefined)));
  const client = createClient(world.url, await signIn(), signIn);
  const { staff } = await client.ok.get('/me');
  return { ...client, id: staff.id, name: staff.name, role: staff.role, email };
}

/** A lab with one person in each role, made through the same routes as a real one. */
export async function createLab(world, fields = {}) {
  const id = `lab-${++serial}`;
  await world.network.ok.put(`/network/labs/${id}`, {
    name: 'Sunrise Diagnostics',
    gstin: '29AAGCB7383J1Z4',
    stateCode: '29',
    commissionPct: '0.10',
    verified: true,
    owner: { name: 'Anita Rao', email: `anita@${id}.example` },
    ...fields,
  });
  const owner = await personAt(world, fields.owner?.email ?? `anita@${id}.example`);

  async function addStaff(name, role) {
    const email = `${role}${++serial}@${id}.example`;
    await owner.ok.post('/staff', { name, role, email });
    return personAt(world, email);
  }

  /** A pending booking. */
  function book(booking = {}) {
    return world.network.ok.put(`/network/bookings/booking-${++serial}`, {
      labId: id,
      type: 'center',
      patientName: 'Meera Iyer',
      patientPhoneMasked: '98XXXXXX21',
      tests: [glucose],
      slotStart: world.clock.now().toISOString(),
      amount: '1200.00',
      ...booking,
    });
  }

  const technician = await addStaff('Arun Nair', 'technician');
  const frontdesk = await addStaff('Priya Shetty', 'frontdesk');

  /** An order taken as far as `awaiting`, `received`, `verified`, `processing` or `qc`. */
  async function order(booking = {}, upTo = 'awaiting') {
    let current = await frontdesk.ok.post(`/bookings/${(await book(booking)).id}/accept`);
    const count = ['awaiting', 'received', 'verified', 'processing', 'qc'].indexOf(upTo);
    for (const step of ['receive', 'verify', 'start', 'complete_qc'].slice(0, count)) {
      if (step === 'complete_qc') {
        const params = (booking.tests ?? [glucose]).flatMap((test) => test.params);
        const values = new Map(params.map((param) => [param.key, param.refLow ?? param.refHigh]));
        const results = [...values].map(([paramKey, value]) => ({ paramKey, value }));
        await technician.ok.post(`/orders/${current.id}/results`, { results });
      }
      current = await technician.ok.post(`/orders/${current.id}/steps`, { step });
    }
    return current;
  }

  return { id, owner, technician, frontdesk, addStaff, book, order };
}
