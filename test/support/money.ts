import { dayOf, plusDays } from '@vialdesk/domain/calendar';

export const cash = (amount, fields = {}) => ({ method: 'cash', amount, ...fields });
export const upi = (amount, reference = '700712345678') => ({ method: 'upi', amount, reference });
export const card = (amount, reference = 'A12345') => ({ method: 'card', amount, reference });

export function cheque(amount, daysAhead = 0) {
  const chequeDate = plusDays(dayOf(Date.now()), daysAhead);
  return { method: 'cheque', amount, reference: 'HDFC Bank', chequeNo: '004512', chequeDate };
}

export function pay(person, order, tender) {
  return person.ok.post('/payments', { orderId: order.id, ...tender });
}

/** The body of a collection, from `[order, amount]` pairs and tenders. */
export function collection(shares, ...tenders) {
  return { orders: shares.map(([order, amount]) => ({ orderId: order.id, amount })), tenders };
}

/** Orders of 1,200, 800 and 450 for one family. */
export async function familyOrders(lab) {
  return [
    await lab.order({ patientName: 'Meera Iyer', amount: '1200' }),
    await lab.order({ patientName: 'Karthik Iyer', amount: '800' }),
    await lab.order({ patientName: 'लक्ष्मी अय्यर', amount: '450' }),
  ];
}
