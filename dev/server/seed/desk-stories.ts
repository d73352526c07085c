import { dayOf, plusDays } from '@vialdesk/domain/calendar';
import { confirmHandover, getDrawer, handOver } from '@vialdesk/domain/contracts/cash';
import { listCheques, markCheque } from '@vialdesk/domain/contracts/cheques';
import type { Order } from '@vialdesk/domain/contracts/orders';
import { recordPayment, recordUnapplied } from '@vialdesk/domain/contracts/payments';
import { exceeds, minus, toAmount } from '@vialdesk/domain/money/amount';
import { minutesInDay } from 'date-fns/constants';
import type { Acts, Scene } from './story';

export type Paying = 'in full' | 'half' | 'nothing' | 'twice' | ChequeFate;
type ChequeFate = 'cheque' | 'post-dated cheque' | 'bouncing cheque';

async function* payByCheque(scene: Scene, order: Order, fate: ChequeFate): Acts {
  const [desk] = scene.desks;
  const chequeNo = `00${scene.chance.whole(1000, 9999)}`;
  await desk(recordPayment, {
    body: {
      orderId: order.id,
      amount: order.amount,
      method: 'cheque',
      reference: 'Canara Bank',
      chequeNo,
      chequeDate: plusDays(dayOf(scene.clock.now()), fate === 'post-dated cheque' ? 7 : 0),
    },
  });
  if (fate === 'post-dated cheque') return;

  yield 2 * minutesInDay;
  const { items } = await desk(listCheques, { query: {} });
  const params = { id: items.find((cheque) => cheque.chequeNo === chequeNo)!.id };
  await desk(markCheque, { params, body: { mark: 'deposited' } });
  yield 2 * minutesInDay;
  await desk(markCheque, {
    params,
    body: fate === 'cheque' ? { mark: 'cleared' } : { mark: 'bounced', note: 'Funds insufficient' },
  });
}

export async function* pay(scene: Scene, order: Order, paying: Paying): Acts {
  const { chance, desks } = scene;
  if (paying === 'nothing' || order.paid === order.amount) return;
  if (paying !== 'in full' && paying !== 'half' && paying !== 'twice') {
    return yield* payByCheque(scene, order, paying);
  }

  const orderId = order.id;
  const amount = paying === 'half' ? toAmount(Number(order.amount) / 2) : order.amount;
  const tender = chance.pick([
    { method: 'cash' },
    { method: 'cash' },
    { method: 'upi', reference: String(chance.whole(7e11, 8e11)) },
    { method: 'upi', reference: String(chance.whole(6e11, 7e11)) },
    { method: 'card', reference: String(chance.whole(1e5, 9e5)), cardLast4: '4242' },
  ] as const);
  await chance.pick(desks)(recordPayment, { body: { orderId, amount, ...tender } });

  if (paying === 'twice') {
    await desks[1](recordUnapplied, {
      body: {
        orders: [{ orderId, amount }],
        tenders: [{ method: 'cash', amount }],
        refusal: `${orderId} is already paid in full.`,
      },
    });
  }
}

/** One desk hands its cash over in the evening, and the owner confirms it a day later. */
export async function* closeDrawer({ desks, owner, chance }: Scene, which: 0 | 1): Acts {
  const { cash, receipts } = await desks[which](getDrawer, {});
  if (receipts === 0) return;
  const short = exceeds(cash, '50.00') && chance.happens(0.1);
  const { id } = await desks[which](handOver, {
    body: short
      ? { countedCash: minus(cash, '50.00'), note: 'Gave the wrong change once' }
      : { countedCash: cash },
  });
  yield minutesInDay;
  await owner(confirmHandover, { params: { id }, body: {} });
}
