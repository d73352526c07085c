import { picture, raiseDisposal } from '../../support/disposals';
import { signInByCode } from '../../support/lab';
import { cash, cheque, collection, pay, upi } from '../../support/money';

export const PASSWORD = 'a long enough password';

/** Ways to make a new record of each kind in a lab, through its own staff. */
export function recordsOf(world, lab) {
  const { owner, technician, frontdesk } = lab;
  const order = (upTo) => lab.order({}, upTo);
  const payment = async (tender = upi('300')) => pay(frontdesk, await order(), tender);
  const colleague = () => lab.addStaff('Kiran Joshi', 'technician');
  const report = async () =>
    technician.ok.post(`/orders/${(await order('qc')).id}/report/generate`);

  return {
    world,
    lab,
    order,
    payment,
    colleague,
    report,
    booking: () => lab.book(),
    disposal: () => raiseDisposal(world, lab, ['gold']),
    photo: () => picture('teal', 8, 8).jpeg().toBuffer(),
    tokens: async () => signInByCode(world, technician.email),
    async notification(person) {
      await Promise.all([lab.book(), order()]);
      return (await person.ok.get('/notifications')).items[0];
    },
    async panic() {
      const results = [{ paramKey: 'glucose', value: '620' }];
      return technician.ok.post(`/orders/${(await order('processing')).id}/results`, { results });
    },
    async reportCode() {
      const query = 'select code from report_versions where order_id = $1';
      return (await world.sql(query, [(await report()).id]))[0];
    },
    async cheque(mark) {
      const query = 'select cheque_id as id from payments where id = $1';
      const [made] = await world.sql(query, [(await payment(cheque('300', -60))).id]);
      return mark ? frontdesk.ok.post(`/cheques/${made.id}/mark`, { mark }) : made;
    },
    async drawer(person) {
      await pay(person, await order(), cash('300'));
      return person.ok.get('/cash');
    },
    async handover() {
      return frontdesk.ok.post('/handovers', { countedCash: (await this.drawer(frontdesk)).cash });
    },
    async unapplied() {
      const refused = collection([[await order(), '300']], cash('300'));
      return (await frontdesk.ok.post('/unapplied', refused)).items[0];
    },
    /** The request behind the signed link that a route answers with. */
    async link(route, ...names) {
      const { pathname, searchParams } = new URL((await owner.ok.get(route)).url);
      const values = pathname.split('/').slice(-names.length).map(decodeURIComponent);
      return {
        params: Object.fromEntries(names.map((name, place) => [name, values[place]])),
        query: Object.fromEntries(searchParams),
      };
    },
  };
}
