import { buffer } from 'node:stream/consumers';
import { dayOf } from '@vialdesk/domain/calendar';
import PdfDocument from 'pdfkit';
import { glucose } from '../../support/catalogue';

const password = 'a long enough password';

async function reportForm(patientName) {
  const pdf = new PdfDocument();
  pdf.text(`Report for ${patientName}`).end();
  const form = new FormData();
  form.set('file', new File([await buffer(pdf)], 'report.pdf', { type: 'application/pdf' }));
  return form;
}

/** A lab with three orders, and something to show on every screen. */
export async function stockLab(world) {
  const lab = await world.createLab();
  const { owner, technician, frontdesk } = lab;
  const today = dayOf(world.clock.now());

  const logins = {};
  for (const person of [owner, technician, frontdesk]) {
    await person.ok.post('/me/password', { password });
    logins[person.role] = { identifier: person.email, password };
  }

  const booking = await lab.book({ patientName: 'Kavya Reddy' });
  const received = await lab.order({ patientName: 'Meera Iyer' }, 'received');
  const processing = await lab.order({ patientName: 'Ravi K' }, 'processing');
  const done = await lab.order({ patientName: 'Farida Shaikh' }, 'qc');
  await technician.ok.post(`/orders/${done.id}/report`, await reportForm(done.patientName));

  const results = [{ paramKey: glucose.params[0].key, value: '620' }];
  const { alerts } = await technician.ok.post(`/orders/${processing.id}/results`, { results });

  const pay = (fields) =>
    frontdesk.ok.post('/payments', { orderId: done.id, amount: '300.00', ...fields });
  const payment = await pay({ method: 'cash' });
  await pay({ method: 'cheque', reference: 'SBI', chequeNo: '004512', chequeDate: today });

  const disposal = await world.network.ok.put(`/network/disposals/disposal-${lab.id}`, {
    labId: lab.id,
    requesterName: 'Sameer Joshi',
    item: 'Used needles',
    quantity: '2',
    unit: 'kg',
    category: 'biohazard',
    reason: 'The sharps box is full',
  });
  await world.network.ok.put(`/network/settlements/settlement-${lab.id}`, {
    labId: lab.id,
    periodFrom: today,
    periodTo: today,
    amount: '882.00',
    status: 'scheduled',
  });

  return {
    logins,
    staffId: technician.id,
    booking,
    received,
    processing,
    done,
    alert: alerts[0],
    payment,
    disposal,
  };
}
