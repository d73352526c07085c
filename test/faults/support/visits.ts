import fc from 'fast-check';
import { glucose } from '../../support/catalogue';
import { multipart } from '../../support/client';
import { card, cash, cheque, collection, upi } from '../../support/money';
import { pdfSaying } from '../../support/pdfs';

const plan = fc.record({
  lab: fc.nat(1),
  ending: fc.constantFrom('expired', 'rejected', 'late', 'panic', 'qc', 'qc', 'qc', 'reported'),
  tender: fc.constantFrom(cash, upi, card, cheque),
  paise: fc.integer({ min: 1, max: 50_000 }),
  reversed: fc.boolean(),
});

export function planVisits(count) {
  return fc.sample(fc.noBias(plan), { seed: 7, numRuns: count });
}

function bookingFor(lab, { ending }) {
  // A booking has 15 minutes to be answered.
  const age = ending === 'expired' ? 15 * 60_000 - 200 : 0;
  return {
    labId: lab.id,
    type: 'center',
    patientName: 'Meera Iyer',
    patientPhoneMasked: '98XXXXXX21',
    tests: [ending === 'late' ? { ...glucose, tatHours: 0 } : glucose],
    createdAt: new Date(Date.now() - age).toISOString(),
    slotStart: new Date().toISOString(),
    amount: '1005.55',
  };
}

async function workAtBench(write, { technician }, visit) {
  const { orderId, ending } = visit;
  const post = (part, body) => write(technician, 'post', `/orders/${orderId}/${part}`, body);
  async function take(step) {
    await post('steps', { step });
    visit.steps.push(step);
  }

  await take('receive');
  if (ending === 'late') return;
  await take('verify');
  await take('start');
  const results = [{ paramKey: 'glucose', value: ending === 'panic' ? '620' : '98' }];
  visit.results = (await post('results', { results })).results;
  if (ending === 'panic') return;
  await take('complete_qc');
  if (ending === 'qc') return;
  visit.report = await pdfSaying(`Meera Iyer ${orderId}`);
  await post('report', multipart(visit.report, 'report.pdf'));
}

async function workAtDesk(write, { frontdesk, owner }, visit) {
  const { orderId, tender, paise, reversed, payments } = visit;
  const first = await write(frontdesk, 'post', '/payments', { orderId, ...tender(paise / 100) });
  const split = collection([[{ id: orderId }, '300']], cash('100'), upi('200'));
  payments.push(first, ...(await write(frontdesk, 'post', '/collections', split)).payments);
  if (!reversed) return;
  payments.push(await write(owner, 'post', `/payments/${first.id}/reverse`, { reason: 'Twice' }));
}

/** Takes one patient's visit to its planned ending, and answers with all that was acknowledged. */
export async function playVisit(write, network, lab, planned) {
  const id = crypto.randomUUID();
  const visit = { ...planned, id, steps: [], results: [], payments: [] };
  const answer = (how, body) => write(lab.frontdesk, 'post', `/bookings/${id}/${how}`, body);

  await write(network, 'put', `/network/bookings/${id}`, bookingFor(lab, visit));
  if (visit.ending === 'expired') return visit;
  if (visit.ending === 'rejected') await answer('reject', { reason: 'slot_unavailable' });
  else {
    visit.orderId = (await answer('accept')).id;
    await Promise.all([workAtBench(write, lab, visit), workAtDesk(write, lab, visit)]);
  }
  return visit;
}
