import { minus, sumOf } from '@vialdesk/domain/money/amount';
import { totalOf, totalsByMethod } from '@vialdesk/domain/payments/methods';
import { steps } from '@vialdesk/domain/pipeline/terms';
import { expect } from 'vitest';
import { test } from './support/site';
import { createStorm, WRITERS } from './support/storm';
import { planVisits, playVisit } from './support/visits';

const WRITES = Number(process.env.FAULT_WRITES ?? 500);
const WRITES_PER_KILL = Math.max(150, Math.round(WRITES / 20));

// A repeated notification replaces the earlier one, so only a trigger can count them.
const COUNT_NOTICES = `
  create table notices (kind text, target_id text, staff_id text);
  create function keep_notice() returns trigger language plpgsql as $$
    begin insert into notices values (new.kind, new.target_id, new.staff_id); return null; end $$;
  create trigger keep_notice after insert or update of id on notifications
    for each row execute function keep_notice()`;

const bookingStatusOf = ({ ending, orderId }) => (orderId ? 'accepted' : ending);
const alertsAfter = { late: ['tat_breach'], panic: ['panic'] };
const essentials = (payments) => payments.map((each) => [each.id, each.amount, each.receiptNo]);

async function expectDeadlinesFiredOnce(site, lab, visits) {
  const noticed = async (kind) => {
    const query = 'select target_id from notices where kind = $1 and staff_id = $2';
    return (await site.sql(query, [kind, lab.owner.id])).map((row) => row.target_id).sort();
  };
  const ended = (how) => visits.filter(({ ending }) => ending === how);
  const expired = ended('expired').map(({ id }) => id);
  const late = ended('late').map(({ orderId }) => orderId);
  expect(Math.min(expired.length, late.length)).toBeGreaterThan(0);
  await expect.poll(() => noticed('booking_expired')).toEqual(expired.sort());
  await expect.poll(() => noticed('tat_breach')).toEqual(late.sort());
  expect(await noticed('panic')).toHaveLength(ended('panic').length);
}

async function expectOrderAsAcknowledged(get, visit) {
  const order = await get(`/orders/${visit.orderId}`);
  const taken = order.history.map(({ step }) => step).filter((step) => steps.includes(step));
  expect(taken).toEqual(visit.steps);
  expect(order.results).toEqual(visit.results);
  expect(essentials(order.payments)).toEqual(essentials(visit.payments));
  expect(order.paid).toBe(totalOf(visit.payments));
  expect(order.alerts.map(({ kind }) => kind)).toEqual(alertsAfter[visit.ending] ?? []);
  expect(order.reports).toHaveLength(visit.report ? 1 : 0);
  if (!visit.report) return;
  const { url } = await get(`/media/${order.reportKey}`);
  expect(visit.report.equals(await get(url))).toBe(true);
}

async function expectBooksToAgree(get, accepted) {
  const payments = accepted.flatMap((visit) => visit.payments);
  const gross = sumOf(accepted.map(() => '1005.55'));
  expect((await get('/ledger')).totals).toMatchObject({ entries: accepted.length, gross });
  expect((await get('/dues')).totals.amount).toBe(minus(gross, totalOf(payments)));
  expect((await get('/collections')).totals).toMatchObject(totalsByMethod(payments));
  expect((await get('/cash/holders')).items).toMatchObject([totalsByMethod(payments)]);
  const receipts = new Set(payments.map(({ receiptNo }) => Number(/\d+$/.exec(receiptNo))));
  expect([receipts.size, Math.max(...receipts)]).toEqual(Array(2).fill(2 * accepted.length));
}

test(
  'with servers killed and connections cut, no acknowledged write is lost or doubled',
  { timeout: 120_000 + 100 * WRITES },
  async ({ site, annotate }) => {
    const servers = await Promise.all([site.addServer(), site.addServer()]);
    const labs = [await site.createLab(servers[0]), await site.createLab(servers[1])];
    await site.sql(COUNT_NOTICES);

    const { write, tally, end } = createStorm(site, servers, WRITES_PER_KILL);
    const { network } = servers[0];
    const plans = planVisits(WRITES);
    const visits = [];
    async function keepWriting() {
      while (tally.writes < WRITES) {
        const plan = plans.pop();
        visits.push(await playVisit(write, network, labs[plan.lab], plan));
      }
    }
    await Promise.all(Array.from({ length: WRITERS }, keepWriting)).finally(end);
    await annotate(JSON.stringify(tally));
    expect(tally.retries).toBeGreaterThan(tally.kills);

    for (const [place, lab] of labs.entries()) {
      const { get } = lab.owner.at(servers[place].url).ok;
      const own = visits.filter((visit) => visit.lab === place);
      const accepted = own.filter((visit) => visit.orderId);
      await expectDeadlinesFiredOnce(site, lab, own);
      const bookings = await site.sql('select id, status from bookings where lab_id = $1', [
        lab.id,
      ]);
      expect(Object.fromEntries(bookings.map(({ id, status }) => [id, status]))).toEqual(
        Object.fromEntries(own.map((visit) => [visit.id, bookingStatusOf(visit)])),
      );
      for (const visit of accepted) await expectOrderAsAcknowledged(get, visit);
      await expectBooksToAgree(get, accepted);
    }
    expect(site.servers.filter(({ output }) => /Meera|XXXXXX|1005\.55/.test(output))).toEqual([]);
  },
);
